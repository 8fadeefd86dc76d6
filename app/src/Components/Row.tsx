import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps, type ViewStyle} from 'react-native';
import {space} from '../constant/theme';

interface Props extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  /** Pushes the first and last child to the two ends. */
  spread?: boolean;
  wrap?: boolean;
}

export default function Row({
  gap = space.gap,
  align = 'center',
  spread,
  wrap,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <View
      {...rest}
      style={[
        styles.row,
        {gap, alignItems: align},
        spread && styles.spread,
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  spread: {justifyContent: 'space-between'},
  wrap: {flexWrap: 'wrap'},
});
