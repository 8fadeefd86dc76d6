import {
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button, {type ButtonProps} from '../../Components/Button';
import Column from '../../Components/Column';
import DiscardDialog from '../../Components/DiscardDialog';
import type {IconName} from '../../Components/Icon';
import IconDisc from '../../Components/IconDisc';
import Row from '../../Components/Row';
import Screen from '../../Components/Screen';
import Text from '../../Components/Text';
import {space} from '../../constant/theme';
import {themedStyles} from '../../context/theme';

export interface StepProps {
  /** `finish` moves on, whether the step was done or skipped. */
  step: {number: number; total: number; finish(): void};
}

export interface OnboardingStep {
  id: string;
  component: ComponentType<StepProps>;
}

interface Props extends StepProps {
  icon: IconName;
  title: string;
  text: string;
  action: ButtonProps;
  /** Skipping would lose typed text, so it asks first. */
  dirty?: boolean;
  /** There is nothing left to skip. */
  complete?: boolean;
  children: ReactNode;
}

export default function StepFrame({
  step,
  icon,
  title,
  text,
  action,
  dirty,
  complete,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const [asking, setAsking] = useState(false);

  const header = (
    <Column gap={0} style={styles.header}>
      <Row gap={6}>
        {Array.from({length: step.total}, (_, index) => (
          <View
            key={index}
            style={[styles.segment, index < step.number && styles.reached]}
          />
        ))}
      </Row>
      <Row spread style={styles.labels}>
        <Text variant="overline">
          {t('auth.step_of', {step: step.number, steps: step.total})}
        </Text>
        {!complete && (
          <Button
            kind="link"
            label={t('auth.skip')}
            onPress={dirty ? () => setAsking(true) : step.finish}
          />
        )}
      </Row>
    </Column>
  );

  return (
    <Screen header={header} footer={<Button {...action} />}>
      <IconDisc icon={icon} size={56} />
      <Column gap={4} style={styles.intro}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text color="secondary">{text}</Text>
      </Column>
      {children}
      {asking && (
        <DiscardDialog
          onDiscard={step.finish}
          onKeep={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({colors}) => ({
  header: {paddingHorizontal: space.gutter, paddingTop: space.gutter},
  segment: {
    flex: 1,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  reached: {backgroundColor: colors.activeTab},
  labels: {minHeight: 48},
  intro: {marginBottom: 8},
}));
