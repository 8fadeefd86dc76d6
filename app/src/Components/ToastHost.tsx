import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import FlashMessage, {
  type MessageComponentProps,
} from 'react-native-flash-message';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {radius} from '../constant/theme';
import {themedStyles} from '../context/theme';
import Icon, {type IconName} from './Icon';
import Row from './Row';
import Text from './Text';

const ICONS: Record<string, IconName> = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
};

function ToastPill({
  message: {type = '', message},
}: MessageComponentProps): ReactElement {
  const styles = useStyles();
  const marginTop = useSafeAreaInsets().top + 10;
  return (
    <Row role="status" gap={8} style={[styles.pill, {marginTop}]}>
      <Icon name={ICONS[type] ?? 'information-circle'} color="white" />
      <Text variant="label" color="white" numberOfLines={3} style={styles.text}>
        {message}
      </Text>
    </Row>
  );
}

export default function ToastHost(): ReactElement {
  // A toast only informs, so taps pass through it to the header beneath.
  return (
    <View pointerEvents="none" style={StyleSheet.absoluteFill}>
      <FlashMessage position="top" MessageComponent={ToastPill} />
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  pill: {
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: radius.sheet,
    backgroundColor: colors.toast,
  },
  text: {flexShrink: 1},
}));
