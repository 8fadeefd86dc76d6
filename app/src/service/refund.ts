import {paymentRefusals} from '@vms/core/api/payments';
import {refundPayment} from '@vms/core/api/receipts';
import {formatMoney} from '@vms/core/money';
import {t} from '../i18n';
import {newId} from '../lib/newId';
import {saveNow, store} from '../redux/store';
import {refundClosed, refundStarted, type RefundAttempt} from '../redux/till';
import {api} from './api';
import {errorMessage, PlainError} from './apiError';
import {callApi} from './http';
import {verdictIn} from './moneyAttempt';
import {PAYMENTS_TAG} from './payments';
import {toast} from './toast';

const sending = new Set<string>();

export function closeRefund(paymentId: string): void {
  store.dispatch(refundClosed(paymentId));
  store.dispatch(api.util.invalidateTags([PAYMENTS_TAG]));
}

/** Throws a refusal. With no verdict it returns, and the attempt stays open. */
async function sendRefund({
  paymentId,
  amountCents,
  idempotencyKey,
}: RefundAttempt): Promise<void> {
  try {
    await callApi(refundPayment, {
      params: {id: paymentId},
      body: {amount_cents: amountCents},
      idempotencyKey,
    });
    closeRefund(paymentId);
    toast.success(t('receipt.refund_done', {amount: formatMoney(amountCents)}));
  } catch (error) {
    const refusal = verdictIn(error);
    if (!refusal) return;
    closeRefund(paymentId);
    throw refusal.code === paymentRefusals.vendor_not_approved.code
      ? new PlainError(t('scan.vendor_not_approved_text'))
      : refusal;
  } finally {
    sending.delete(paymentId);
  }
}

/** The key is on disk first, and stays until the outcome is known. */
export async function startRefund(
  paymentId: string,
  amountCents: number,
): Promise<void> {
  if (store.getState().till.openRefunds[paymentId]) return;
  const attempt = {
    paymentId,
    amountCents,
    idempotencyKey: newId(),
    startedAt: Date.now(),
  };
  sending.add(paymentId);
  store.dispatch(refundStarted(attempt));
  await saveNow().catch(error => {
    sending.delete(paymentId);
    store.dispatch(refundClosed(paymentId));
    throw error;
  });
  await sendRefund(attempt);
}

export async function resendRefund(attempt: RefundAttempt): Promise<void> {
  if (sending.has(attempt.paymentId)) return;
  sending.add(attempt.paymentId);
  await sendRefund(attempt).catch(error => toast.error(errorMessage(error)));
}
