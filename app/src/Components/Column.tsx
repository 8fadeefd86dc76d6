import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import {space} from '../constant/theme';

interface Props extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  /** Takes the room that is left, such as the text between a row's icon and its value. */
  fill?: boolean;
}

export default function Column({
  gap = space.gap,
  align,
  fill,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <View
      {...rest}
      style={[{gap, alignItems: align}, fill && styles.fill, style]}
    />
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
