import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {radius, type Tone} from '../constant/theme';
import {useTheme} from '../context/theme';
import Column from './Column';
import Icon, {type IconName} from './Icon';
import Row from './Row';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: {label: string; onPress(): void};
}

const ICONS: Partial<Record<Tone, IconName>> = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

export default function Notice({
  text,
  title,
  tone = 'blue',
  icon,
  action,
}: Props): ReactElement {
  const backgroundColor = useTheme().tints[tone].fill;
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      align="flex-start"
      gap={10}
      style={[styles.notice, {backgroundColor}]}>
      <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} tone={tone} />
      <Column fill gap={2}>
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        <Text tone={tone}>{text}</Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="label" tone={tone} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {padding: 12, borderRadius: radius.input},
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -6,
    marginBottom: -10,
  },
  actionLabel: {textDecorationLine: 'underline'},
});
