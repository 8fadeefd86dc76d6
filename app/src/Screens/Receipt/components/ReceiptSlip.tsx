import type {Receipt} from '@vms/core/api/receipts';
import {formatMoney} from '@vms/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Slip, {SlipLine, SlipRule} from '../../../Components/Slip';
import {usePaymentTimes} from '../../../hooks/usePaymentTimes';
import {formatReceiptNumber} from '../../../lib/receiptNumber';

export default function ReceiptSlip({
  receipt,
}: {
  receipt: Receipt;
}): ReactElement {
  const {t} = useTranslation();
  const times = usePaymentTimes();
  const refunded = receipt.refunded_cents > 0;

  return (
    <Slip>
      <SlipLine
        testID="receipt-number"
        label={t('receipt.number')}
        value={formatReceiptNumber(receipt.receipt_number)}
      />
      <SlipLine
        label={t('receipt.time')}
        value={times.dateAndTime(receipt.created_at)}
      />
      <SlipLine label={t('receipt.service')} value={receipt.service_type} />
      <SlipLine label={t('receipt.method')} value={t('receipt.wallet')} />
      <SlipRule />
      {refunded && (
        <SlipLine
          label={t('receipt.charged')}
          value={formatMoney(receipt.amount_cents)}
        />
      )}
      {receipt.refunds.map(refund => (
        <SlipLine
          key={refund.id}
          label={t('receipt.refund_on', {date: times.date(refund.created_at)})}
          value={formatMoney(-refund.amount_cents)}
        />
      ))}
      <SlipLine
        total
        testID="receipt-total"
        label={t(refunded ? 'receipt.total_after_refunds' : 'receipt.total')}
        value={formatMoney(receipt.amount_cents - receipt.refunded_cents)}
      />
    </Slip>
  );
}
