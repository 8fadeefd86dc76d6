import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Icon from '../Components/Icon';
import Text from '../Components/Text';
import Touchable from '../Components/Touchable';
import {themedStyles} from '../context/theme';
import type {TabEntry} from './routes';

export default function TabStrip({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & {tabs: TabEntry[]}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, {paddingBottom: Math.max(insets.bottom, 8)}]}>
      {tabs.map(({name, label, icon, activeIcon}, index) => {
        const active = state.index === index;
        const color = active ? 'activeTab' : 'secondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={active}
            aria-label={t(label)}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            <View style={[styles.indicator, active && styles.lit]} />
            <Icon name={active ? activeIcon : icon} size={24} color={color} />
            <Text
              variant="tag"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}>
              {t(label)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: {flex: 1, alignItems: 'center', gap: 2, minHeight: 56},
  indicator: {width: 20, height: 3, borderRadius: 2, marginBottom: 6},
  lit: {backgroundColor: colors.activeTab},
}));
