import {useNavigation} from '@react-navigation/native';
import type {PaymentSummary} from '@vms/core/api/receipts';
import {formatMoney} from '@vms/core/money';
import {memo, type ReactElement} from 'react';
import ListRow from '../../../Components/ListRow';
import {usePaymentTimes} from '../../../hooks/usePaymentTimes';
import {formatReceiptNumber} from '../../../lib/receiptNumber';
import PaymentStatePill, {
  paymentState,
} from '../../Receipt/components/PaymentStatePill';

interface Props {
  payment: PaymentSummary;
  /** For a list that spans days. */
  dated?: boolean;
}

function PaymentRow({payment, dated}: Props): ReactElement {
  const navigation = useNavigation();
  const times = usePaymentTimes();
  const when = (dated ? times.date : times.time)(payment.created_at);
  const keptCents = payment.amount_cents - payment.refunded_cents;

  return (
    <ListRow
      icon="construct-outline"
      title={payment.service_type}
      subtitle={`${when}\n${formatReceiptNumber(payment.receipt_number)}`}
      value={(keptCents > 0 ? '+' : '') + formatMoney(keptCents)}
      valueColor={keptCents > 0 ? 'success' : 'secondary'}
      trailing={
        paymentState(payment) !== 'paid' && (
          <PaymentStatePill payment={payment} />
        )
      }
      onPress={() => navigation.navigate('Receipt', {paymentId: payment.id})}
    />
  );
}

export default memo(PaymentRow);
