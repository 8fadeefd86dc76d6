import type {ReactElement} from 'react';
import {radius} from '../constant/theme';
import {themedStyles} from '../context/theme';
import type {ChoiceProps} from './Chips';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

export default function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Row
      gap={4}
      align="stretch"
      role="radiogroup"
      aria-label={label}
      style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}>
            <Text variant="label" color={chosen ? 'onAction' : 'body'} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({colors}) => ({
  track: {padding: 4, borderRadius: radius.card, backgroundColor: colors.quiet},
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: radius.input,
  },
  chosen: {backgroundColor: colors.action},
}));
