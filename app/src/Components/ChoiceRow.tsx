import type {ReactElement} from 'react';
import {useTheme} from '../context/theme';
import Card from './Card';
import Icon from './Icon';
import ListRow, {type ListRowProps} from './ListRow';

interface Props extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'tone' | 'disabled' | 'compact'
> {
  selected: boolean;
  onPress(): void;
  /** A checkbox instead of a radio button. */
  multiple?: boolean;
}

export default function ChoiceRow({
  selected,
  multiple,
  ...row
}: Props): ReactElement {
  const {colors} = useTheme();
  const [on, off] = multiple
    ? (['checkbox', 'square-outline'] as const)
    : (['radio-button-on', 'radio-button-off'] as const);
  return (
    <Card flush style={selected && {borderColor: colors.link}}>
      <ListRow
        {...row}
        role={multiple ? 'checkbox' : 'radio'}
        aria-checked={selected}
        trailing={
          <Icon
            name={selected ? on : off}
            size={24}
            color={selected ? 'link' : 'inputEdge'}
          />
        }
      />
    </Card>
  );
}
