import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import {radius, space} from '../constant/theme';
import {themedStyles, useTheme} from '../context/theme';

const START = {x: 0, y: 0};
const END = {x: 1, y: 1};

/** The navy-to-blue card. Text on it takes the colour `onHero`. */
export default function HeroCard({
  children,
  style,
  ...rest
}: ViewProps): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View {...rest} style={[styles.card, style]}>
      <LinearGradient
        colors={[colors.heroStart, colors.heroEnd]}
        start={START}
        end={END}
        style={[StyleSheet.absoluteFill, styles.gradient]}
      />
      {children}
    </View>
  );
}

const useStyles = themedStyles(({colors, dark}) => ({
  card: {
    padding: 20,
    gap: space.gap,
    borderRadius: radius.hero,
    backgroundColor: colors.heroEnd,
    boxShadow: dark ? undefined : `0 8px 16px ${colors.heroEnd}33`,
  },
  gradient: {borderRadius: radius.hero},
}));
