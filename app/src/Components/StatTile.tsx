import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Tone} from '../constant/theme';
import Card from './Card';
import Column from './Column';
import type {IconName} from './Icon';
import IconDisc from './IconDisc';
import Text from './Text';

interface Props {
  label: string;
  value: string;
  icon?: IconName;
  tone?: Tone;
  onPress?(): void;
}

/** Tiles share the width of a `Row` with `align="stretch"`. */
export default function StatTile({
  label,
  value,
  icon,
  tone,
  onPress,
}: Props): ReactElement {
  return (
    <Card onPress={onPress} style={styles.tile}>
      {icon && <IconDisc icon={icon} tone={tone} size={36} />}
      <Column gap={0}>
        <Text variant="strong">{value}</Text>
        <Text variant="caption">{label}</Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({tile: {flex: 1, padding: 12, gap: 8}});
