import type {ReactElement} from 'react';
import {radius} from '../constant/theme';
import {themedStyles} from '../context/theme';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. Wrap it in `Field` to show a label. */
  label: string;
  options: readonly {value: Value; label: string}[];
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

interface Props<Value> extends ChoiceProps<Value> {
  /** Fills the row's width, as quick amounts do. */
  stretch?: boolean;
}

export default function Chips<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  stretch,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row wrap gap={8} role="radiogroup" aria-label={label}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.chip,
              stretch && styles.stretched,
              chosen && styles.chosen,
            ]}>
            <Text
              variant="label"
              color="body"
              tone={chosen ? 'blue' : undefined}
              center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({colors, tints}) => ({
  chip: {
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.panel,
  },
  stretched: {flexGrow: 1, paddingHorizontal: 8, borderRadius: radius.input},
  chosen: {borderColor: colors.link, backgroundColor: tints.blue.fill},
}));
