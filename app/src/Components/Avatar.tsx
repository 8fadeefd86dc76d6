import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius} from '../constant/theme';
import {themedStyles} from '../context/theme';
import Text from './Text';

export default function Avatar({
  name,
  size = 44,
}: {
  name: string;
  size?: number;
}): ReactElement {
  const [initial = ''] = name.trim();
  return (
    <View aria-hidden style={[useStyles().disc, {width: size, height: size}]}>
      <Text
        variant={size > 60 ? 'figure' : 'heading'}
        color="onAction"
        allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.action,
  },
}));
