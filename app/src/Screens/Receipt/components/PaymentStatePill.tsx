import type {PaymentSummary} from '@vms/core/api/receipts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Pill from '../../../Components/Pill';

type Facts = Pick<
  PaymentSummary,
  'amount_cents' | 'refunded_cents' | 'has_open_dispute'
>;

const TONES = {
  paid: 'success',
  disputed: 'danger',
  refunded: 'neutral',
  part_refunded: 'violet',
} as const;

export function paymentState(payment: Facts): keyof typeof TONES {
  if (payment.has_open_dispute) return 'disputed';
  if (payment.refunded_cents === 0) return 'paid';
  return payment.refunded_cents < payment.amount_cents
    ? 'part_refunded'
    : 'refunded';
}

export default function PaymentStatePill({
  payment,
}: {
  payment: Facts;
}): ReactElement {
  const {t} = useTranslation();
  const state = paymentState(payment);
  return <Pill tone={TONES[state]} label={t(`receipt.state_${state}`)} />;
}
