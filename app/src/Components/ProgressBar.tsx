import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, type ColorRole} from '../constant/theme';
import {useTheme} from '../context/theme';

interface Props {
  /** From 0 to 1. */
  value: number;
  label: string;
  /** `onHero` suits the hero card. */
  color?: ColorRole;
}

export default function ProgressBar({
  value,
  label,
  color = 'link',
}: Props): ReactElement {
  const {colors} = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  const track = color === 'onHero' ? colors.heroPanel : colors.quiet;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, {backgroundColor: track}]}>
      <View
        style={[
          styles.bar,
          {width: `${percent}%`, backgroundColor: colors[color]},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 8, borderRadius: radius.round},
});
