import type {ReactElement} from 'react';
import {View, type ViewProps, type ViewStyle} from 'react-native';

interface Props extends ViewProps {
  colors: string[];
  start?: {x: number; y: number};
  end?: {x: number; y: number};
}

/** Stands in for react-native-linear-gradient, which the charts import by both names. */
export function LinearGradient({
  colors,
  start = {x: 0.5, y: 0},
  end = {x: 0.5, y: 1},
  style,
  children,
}: Props): ReactElement {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const backgroundImage = `linear-gradient(${angle}rad, ${colors.join()})`;
  return (
    <View style={[style, {backgroundImage} as ViewStyle]}>{children}</View>
  );
}

export default LinearGradient;
