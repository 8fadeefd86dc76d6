import {
  createCharge,
  paymentRefusals,
  scanPayCode,
} from '@vms/core/api/payments';
import {
  isChargeRefusal,
  type Charging,
  type SaleEvent,
} from '@vms/core/counter/sale';
import {SECOND_MS} from '@vms/core/duration';
import {isPayCode, normalizeCode} from '@vms/core/payCode';
import {t} from '../i18n';
import {newId} from '../lib/newId';
import {saveNow, store} from '../redux/store';
import {saleMoved} from '../redux/till';
import {api} from './api';
import {PlainError, refusalOf} from './apiError';
import {haptics} from './haptics';
import {callApi} from './http';
import {PAYMENTS_TAG} from './payments';

/** A clerk who has waited this long is told not to charge again. */
const PATIENCE_MS = 4 * SECOND_MS;

let sendingKey: string | undefined;

export function moveSale(event: SaleEvent): void {
  store.dispatch(saleMoved(event));
}

function openCharge(): Charging | undefined {
  const {step} = store.getState().till.sale;
  return step.name === 'charging' ? step : undefined;
}

/** Has the server hold a scanned or typed code. A refusal is thrown in the clerk's words. */
export async function holdCode(value: string): Promise<void> {
  // Any other QR code may hold something private, so it never leaves the phone.
  if (!isPayCode(value)) throw new PlainError(t('scan.not_a_pay_code'));
  const nonce = normalizeCode(value);
  const at = Date.now();
  const scan = await callApi(scanPayCode, {body: {nonce}}).catch(error => {
    const code = refusalOf(error)?.code ?? '';
    if (!(code in paymentRefusals && isChargeRefusal(code))) throw error;
    throw new PlainError(`${t(`scan.${code}`)}. ${t(`scan.${code}_text`)}`);
  });
  haptics.select();
  moveSale({type: 'scanned', nonce, scan, at});
}

async function sendCharge({key, charge}: Charging): Promise<void> {
  const doubt = (): void => moveSale({type: 'unanswered', key});
  const slow = setTimeout(doubt, PATIENCE_MS);
  try {
    const payment = await callApi(createCharge, {
      body: charge,
      idempotencyKey: key,
    });
    haptics.success();
    moveSale({type: 'paid', key, payment});
  } catch (error) {
    const reason = refusalOf(error)?.code ?? '';
    if (!isChargeRefusal(reason)) return doubt();
    haptics.error();
    moveSale({type: 'refused', key, reason});
  } finally {
    clearTimeout(slow);
    sendingKey = undefined;
  }
  store.dispatch(api.util.invalidateTags([PAYMENTS_TAG]));
}

/** Charges the held code. The key is on disk before anything is sent. */
export async function confirmSale(
  service: string,
  billCents: number,
): Promise<void> {
  if (openCharge()) return;
  moveSale({type: 'confirmed', service, billCents, freshKey: newId()});
  const charging = openCharge();
  if (!charging) return;

  sendingKey = charging.key;
  await saveNow().catch(error => {
    sendingKey = undefined;
    moveSale({type: 'unsent', key: charging.key});
    throw error;
  });
  await sendCharge(charging);
}

/** Sends an unanswered charge again under its key, which the server pays at most once. */
export async function resendCharge(online: boolean): Promise<void> {
  const charging = openCharge();
  if (!charging || charging.key === sendingKey) return;
  // After a restart nothing has yet said that the last try went unanswered.
  moveSale({type: 'unanswered', key: charging.key});
  if (!online) return;
  sendingKey = charging.key;
  await sendCharge(charging);
}
