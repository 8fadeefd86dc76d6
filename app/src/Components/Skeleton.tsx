import {useEffect, type ReactElement} from 'react';
import type {DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {radius, type ColorRole} from '../constant/theme';
import {useTheme} from '../context/theme';

interface Props {
  height?: number;
  width?: DimensionValue;
  corner?: number;
  color?: ColorRole;
}

/** A pulsing block. Reanimated holds it still when the phone asks for reduced motion. */
export default function Skeleton({
  height = 16,
  width = '100%',
  corner = radius.tag,
  color = 'border',
}: Props): ReactElement {
  const backgroundColor = useTheme().colors[color];
  const opacity = useSharedValue(0.9);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, {duration: 1000}), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View
      style={[{height, width, borderRadius: corner, backgroundColor}, pulse]}
    />
  );
}
