import {id, shape, text} from '@vms/core/api/fields';
import {formatMoney} from '@vms/core/money';
import {sql} from 'kysely';
import type {Db} from '../database/tables';
import {PlainError} from '../lib/plainError';
import {recordAction} from '../operator/audit';
import {operatorCommand} from '../operator/command';
import {receiptBits, receiptNumberOf} from '../payments/receiptNumber';
import {leftToRefund, lockPayment} from './lockedPayment';
import {refundLocked} from './refunds';

async function findPaymentId(db: Db, receipt: string): Promise<string> {
  const payments = db.selectFrom('payments').select('id');
  const [first, ...others] = await (
    id.validate(receipt).error
      ? payments.where(sql`receipt_bits(id)`, '=', receiptBits(receipt))
      : payments.where('id', '=', receipt)
  ).execute();
  if (!first) throw new PlainError(`No payment has the receipt ${receipt}.`);
  if (others.length > 0) {
    const ids = [first, ...others].map(payment => payment.id).join(', ');
    throw new PlainError(
      `Several payments have that receipt number. Give one of their ids: ${ids}.`,
    );
  }
  return first.id;
}

// It takes no amount, so running it twice cannot refund twice.
export const refundCommand = operatorCommand({
  name: 'payments refund',
  summary:
    "Refund all that is left of a payment, however old; the shop's balance may go negative",
  usage: {'<receipt>': "the receipt number, or the payment's id"},
  input: shape<{receipt: string}>({receipt: text(40)}),
  run: ({db, clock}, {receipt}) =>
    db.transaction().execute(async tx => {
      const payment = await lockPayment(tx, await findPaymentId(tx, receipt));
      const amount_cents = leftToRefund(payment);
      if (amount_cents > 0) {
        const now = clock.now();
        await refundLocked(tx, now, payment, {by: 'operator'});
        await recordAction(tx, now, 'payments refund', payment.id, {
          amount_cents,
        });
      }
      return {
        payment_id: payment.id,
        receipt_number: receiptNumberOf(payment.id),
        amount_cents,
      };
    }),
  print: ({receipt_number, amount_cents}) =>
    amount_cents > 0
      ? `Refunded ${formatMoney(amount_cents)} on receipt ${receipt_number}.`
      : `Receipt ${receipt_number} was already refunded in full.`,
});
