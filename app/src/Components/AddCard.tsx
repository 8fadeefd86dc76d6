import type {ReactElement} from 'react';
import {radius, space} from '../constant/theme';
import {themedStyles} from '../context/theme';
import Column from './Column';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
  label: string;
  hint?: string;
  onPress(): void;
  disabled?: boolean;
}

/** The dashed card that invites adding something. */
export default function AddCard({
  label,
  hint,
  onPress,
  disabled,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Column gap={6}>
      <Touchable
        aria-label={label}
        disabled={disabled}
        onPress={onPress}
        style={[styles.card, disabled && styles.disabled]}>
        <Row gap={8}>
          <Icon name="add-circle-outline" size={22} tone="blue" />
          <Text variant="strong" tone="blue" style={styles.label}>
            {label}
          </Text>
        </Row>
      </Touchable>
      {hint ? (
        <Text variant="meta" center>
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = themedStyles(({colors, tints, dark}) => ({
  card: {
    alignItems: 'center',
    padding: space.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.link,
    backgroundColor: dark ? colors.card : tints.blue.fill,
  },
  label: {flexShrink: 1},
  disabled: {opacity: 0.5},
}));
