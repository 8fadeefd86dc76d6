import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {MIN_TARGET, space} from '../constant/theme';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

export interface HeaderProps {
  title?: string;
  /** A tab's header: a large title at the left and no back button. */
  large?: boolean;
  action?: ReactNode;
}

export default function Header({
  title,
  large,
  action,
}: HeaderProps): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap={8} style={styles.header}>
      {!large && (
        <IconButton
          icon="chevron-back"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <Text
        role={title ? 'heading' : undefined}
        variant={large ? 'headline' : 'heading'}
        center={!large}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}>
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: space.gutter, paddingVertical: 10},
  title: {flex: 1},
  action: {
    minWidth: MIN_TARGET,
    minHeight: MIN_TARGET,
    justifyContent: 'center',
  },
});
