import {topUp, type WalletTxn} from '@vms/core/api/wallet';
import {formatMoney} from '@vms/core/money';
import {t} from '../i18n';
import {newId} from '../lib/newId';
import {saveNow, store, type RootState} from '../redux/store';
import {
  topUpClosed,
  topUpStarted,
  type TopUpAttempt,
} from '../redux/topUpAttempt';
import {api} from './api';
import {errorMessage, PlainError, refusalOf, UNANSWERED} from './apiError';
import {callApi} from './http';
import {verdictIn} from './moneyAttempt';
import {toast} from './toast';
import {WALLET_TAG} from './wallet';

let sending = false;

function close(): void {
  store.dispatch(topUpClosed());
  store.dispatch(api.util.invalidateTags([WALLET_TAG]));
}

function announce({status, amount_cents}: WalletTxn): void {
  const amount = formatMoney(amount_cents);
  if (status === 'failed') throw new PlainError(t('wallet.top_up_failed'));
  if (status === 'pending') toast.info(t('wallet.top_up_pending', {amount}));
  else toast.success(t('wallet.top_up_done', {amount}));
}

async function sendAttempt(
  {idempotencyKey, amountCents}: TopUpAttempt,
  isResend: boolean,
): Promise<void> {
  const txn = await callApi(topUp, {
    body: {amount_cents: amountCents},
    idempotencyKey,
  }).catch(error => {
    if (isResend ? verdictIn(error) : refusalOf(error)) close();
    throw error;
  });
  close();
  announce(txn);
}

/** Charges the card. The key is on disk first, and stays until the outcome is known. */
export async function startTopUp(amountCents: number): Promise<void> {
  if (sending || store.getState().topUpAttempt.open) throw UNANSWERED;
  const attempt = {idempotencyKey: newId(), amountCents, startedAt: Date.now()};
  sending = true;
  try {
    store.dispatch(topUpStarted(attempt));
    await saveNow().catch(error => {
      store.dispatch(topUpClosed());
      throw error;
    });
    await sendAttempt(attempt, false);
  } finally {
    sending = false;
  }
}

/** Resends the open attempt under its key, which the server charges at most once. */
export async function resendTopUp(): Promise<void> {
  const attempt = store.getState().topUpAttempt.open;
  if (!attempt || sending) return;
  sending = true;
  try {
    await sendAttempt(attempt, true);
  } catch (error) {
    if (
      error instanceof PlainError ||
      (refusalOf(error) && !store.getState().topUpAttempt.open)
    )
      toast.error(errorMessage(error));
  } finally {
    sending = false;
  }
}

export function topUpWarning({
  topUpAttempt: {open},
}: RootState): string | undefined {
  return open
    ? t('wallet.sign_out_warning', {amount: formatMoney(open.amountCents)})
    : undefined;
}
