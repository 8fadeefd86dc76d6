import {
  refundPayment,
  refundRefusals,
  type Receipt,
} from '@vms/core/api/receipts';
import {centsToDecimal, formatMoney} from '@vms/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import FormSheet from '../../../Components/FormSheet';
import MoneyField from '../../../Components/MoneyField';
import {useForm} from '../../../hooks/useForm';
import {useOffline} from '../../../hooks/useOffline';
import {centsIn} from '../../../lib/readForm';
import {startRefund} from '../../../service/refund';

interface Props {
  receipt: Receipt;
  onClose(): void;
}

export default function RefundSheet({receipt, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const offline = useOffline();
  const leftCents = receipt.amount_cents - receipt.refunded_cents;
  const left = formatMoney(leftCents);
  const form = useForm({
    initialValues: {amount_cents: centsToDecimal(leftCents)},
    money: ['amount_cents'],
    // The server reads no amount as "all of it", which a cleared field must not mean.
    schema: refundPayment.body?.fork('amount_cents', amount =>
      amount.required(),
    ),
    check: ({amount_cents = 0}) =>
      amount_cents > leftCents
        ? {amount_cents: t('common.field_too_large', {limit: left})}
        : undefined,
    refusalFields: {[refundRefusals.refund_too_large.code]: 'amount_cents'},
    async onSubmit({amount_cents = 0}) {
      await startRefund(receipt.id, amount_cents);
      onClose();
    },
  });
  const cents = centsIn(form.values.amount_cents);

  return (
    <FormSheet
      form={form}
      title={t('receipt.refund')}
      subtitle={t('receipt.refund_text')}
      dirty={cents !== leftCents && form.dirty && !form.isSubmitting}
      submit={{
        kind: 'danger',
        disabled: offline,
        label: cents
          ? t('receipt.refund_confirm', {amount: formatMoney(cents)})
          : t('receipt.refund'),
      }}
      onClose={onClose}>
      <MoneyField
        large
        selectTextOnFocus
        form={form}
        name="amount_cents"
        label={t('receipt.refund_amount')}
        hint={t('receipt.refund_hint', {amount: left})}
        readOnly={form.isSubmitting}
      />
    </FormSheet>
  );
}
