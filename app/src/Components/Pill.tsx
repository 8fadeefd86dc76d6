import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {radius, type Tone} from '../constant/theme';
import {useTheme} from '../context/theme';
import Icon, {type IconName} from './Icon';
import Row from './Row';
import Text from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** In a column it stretches like any view, so put it in a `Row` or align the column. */
export default function Pill({
  label,
  tone = 'neutral',
  icon,
}: Props): ReactElement {
  const backgroundColor = useTheme().tints[tone].fill;
  return (
    <Row gap={4} style={[styles.pill, {backgroundColor}]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="tag" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.input,
  },
  label: {flexShrink: 1},
});
