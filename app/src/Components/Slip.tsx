import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {radius, space, type ColorRole} from '../constant/theme';
import {themedStyles, useTheme} from '../context/theme';
import Row from './Row';
import Text from './Text';

/** A till slip: `SlipLine`s, with a `SlipRule` above the total. */
export default function Slip({children}: {children: ReactNode}): ReactElement {
  return <View style={useStyles().slip}>{children}</View>;
}

interface LineProps {
  label: string;
  value: string;
  color?: ColorRole;
  total?: boolean;
  testID?: string;
}

export function SlipLine({
  label,
  value,
  color,
  total,
  testID,
}: LineProps): ReactElement {
  return (
    <Row accessible wrap align="baseline" style={line.row}>
      <Text
        variant={total ? 'strong' : 'body'}
        color={total ? 'heading' : 'secondary'}
        style={line.label}>
        {label}
      </Text>
      <Text
        testID={testID}
        variant={total ? 'heading' : 'label'}
        color={color}
        style={line.value}>
        {value}
      </Text>
    </Row>
  );
}

// iOS draws no dashed border on one side of a view.
export function SlipRule(): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width="100%" height={2}>
      <Line
        x1={0}
        x2="100%"
        y1={1}
        y2={1}
        stroke={colors.inputEdge}
        strokeOpacity={0.5}
        strokeDasharray="4 4"
      />
    </Svg>
  );
}

const line = StyleSheet.create({
  row: {rowGap: 0},
  label: {flexShrink: 1},
  value: {flexGrow: 1, flexShrink: 1, textAlign: 'right'},
});

const useStyles = themedStyles(({colors}) => ({
  slip: {
    gap: space.gap,
    padding: space.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
}));
