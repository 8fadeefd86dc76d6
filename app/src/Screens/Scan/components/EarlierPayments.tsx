import type {Payment} from '@vms/core/api/payments';
import {formatMoney, sumCents} from '@vms/core/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Notice from '../../../Components/Notice';
import {usePaymentTimes} from '../../../hooks/usePaymentTimes';
import {formatReceiptNumber} from '../../../lib/receiptNumber';

interface Props {
  paidParts: Payment[];
  /** What this driver paid this shop in the last ten minutes, on any of its phones. */
  recent: Payment | null;
}

export default function EarlierPayments({
  paidParts,
  recent,
}: Props): ReactElement {
  const {t} = useTranslation();
  const times = usePaymentTimes();
  const lastPart = paidParts.at(-1);
  const paid = formatMoney(sumCents(paidParts.map(part => part.amount_cents)));

  return (
    <>
      {lastPart && (
        <Notice
          tone={recent?.id === lastPart.id ? 'success' : 'warning'}
          title={t('scan.paid_so_far', {amount: paid})}
          text={t(
            recent?.id === lastPart.id
              ? 'scan.same_driver'
              : 'scan.other_driver',
          )}
        />
      )}
      {recent && recent.id !== lastPart?.id && (
        <Notice
          tone="warning"
          title={t('scan.recent', {
            amount: formatMoney(recent.amount_cents),
            time: times.time(recent.created_at),
          })}
          text={t('scan.recent_text', {
            service: recent.service_type,
            receipt: formatReceiptNumber(recent.receipt_number),
          })}
        />
      )}
    </>
  );
}
