import {useNavigation} from '@react-navigation/native';
import type {Payment} from '@vms/core/api/payments';
import type {SaleStep} from '@vms/core/counter/sale';
import {formatMoney, sumCents} from '@vms/core/money';
import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import Button, {type ButtonProps} from '../../../Components/Button';
import ResultPage from '../../../Components/ResultPage';
import Screen from '../../../Components/Screen';
import Slip, {SlipLine} from '../../../Components/Slip';
import {useTheme} from '../../../context/theme';
import {moveSale} from '../../../service/sale';
import PaymentMade from '../../Receipt/components/PaymentMade';

type StepNamed<Name> = Extract<SaleStep, {name: Name}>;

/** These buttons appear where Charge was, so a double tap would dismiss the outcome unread. */
const DOUBLE_TAP_MS = 600;

function NextSteps({
  main,
  leaveLabel,
}: {
  main: ButtonProps;
  leaveLabel: string;
}): ReactElement {
  const navigation = useNavigation();
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <Button {...main} disabled={!armed} />
      <Button
        kind="link"
        label={leaveLabel}
        disabled={!armed}
        onPress={() => navigation.goBack()}
      />
    </>
  );
}

const rescan = (): void => moveSale({type: 'rescan'});

export function Checking({step}: {step: StepNamed<'charging'>}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Screen title={t('scan.charge')}>
      <ResultPage
        outcome="waiting"
        title={t('scan.checking')}
        text={t('scan.checking_text')}>
        <Slip>
          <SlipLine
            label={t('scan.amount')}
            value={formatMoney(step.charge.amount_cents)}
          />
          <SlipLine
            label={t('scan.service')}
            value={step.charge.service_type}
          />
        </Slip>
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.link}
        />
      </ResultPage>
    </Screen>
  );
}

export function Paid({
  step,
  earlierParts,
}: {
  step: StepNamed<'paid'>;
  earlierParts: Payment[];
}): ReactElement {
  const {t} = useTranslation();
  const {payment, leftCents} = step;
  const more = leftCents > 0;
  const paidCents = sumCents(
    [...earlierParts, payment].map(part => part.amount_cents),
  );

  return (
    <Screen
      footer={
        <NextSteps
          main={{
            icon: 'scan-outline',
            label: t(more ? 'scan.scan_next' : 'scan.new_sale'),
            onPress: rescan,
          }}
          leaveLabel={t(more ? 'scan.end' : 'common.done')}
        />
      }>
      <PaymentMade
        payment={payment}
        title={t('scan.received', {amount: formatMoney(payment.amount_cents)})}
        text={t(more ? 'scan.received_part_text' : 'scan.received_text')}>
        {earlierParts.length > 0 && (
          <SlipLine
            label={t('scan.bill_paid')}
            value={formatMoney(paidCents)}
          />
        )}
        {more && (
          <SlipLine
            total
            label={t('scan.left_to_pay')}
            value={formatMoney(leftCents)}
          />
        )}
      </PaymentMade>
    </Screen>
  );
}

export function Refused({step}: {step: StepNamed<'refused'>}): ReactElement {
  const {t} = useTranslation();
  const {reason, code} = step;
  const main: ButtonProps = code
    ? {label: t('scan.amend'), onPress: () => moveSale({type: 'amend'})}
    : {icon: 'scan-outline', label: t('scan.rescan'), onPress: rescan};
  const advice =
    reason === 'insufficient_funds' && !code
      ? t('scan.third_refusal_text')
      : t(`scan.${reason}_text`);

  return (
    <Screen footer={<NextSteps main={main} leaveLabel={t('scan.end')} />}>
      <ResultPage outcome="failure" title={t(`scan.${reason}`)} text={advice}>
        <Slip>
          <SlipLine
            label={t('scan.not_charged')}
            value={formatMoney(step.cents)}
          />
        </Slip>
      </ResultPage>
    </Screen>
  );
}
