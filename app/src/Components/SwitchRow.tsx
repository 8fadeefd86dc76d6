import type {ReactElement} from 'react';
import {View} from 'react-native';
import ListRow, {type ListRowProps} from './ListRow';
import Toggle from './Toggle';

interface Props extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'disabled'
> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch. */
export default function SwitchRow({
  value,
  onChange,
  ...row
}: Props): ReactElement {
  return (
    <ListRow
      compact
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View aria-hidden pointerEvents="none">
          <Toggle on={value} />
        </View>
      }
    />
  );
}
