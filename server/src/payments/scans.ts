import {paymentRefusals, type Scan} from '@vms/core/api/payments';
import {later} from '@vms/core/duration';
import {REPEAT_PAYMENT_WARNING_MS, SCAN_HOLD_MS} from '@vms/core/payCode';
import type {Caller} from '../accounts/sessions';
import {Refusal} from '../http/refusal';
import type {Services} from '../services';
import {lockTokens, saveTokens} from './lockedTokens';
import type {PayWatchers} from './payActivity';
import {selectPayments, toPayment} from './receipts';
import {tokenIdOf, tokenRefusal} from './tokenRules';

export async function scanToken(
  {db, clock, isTestMoney}: Services,
  watchers: PayWatchers,
  shop: Caller,
  nonce: string,
): Promise<Scan> {
  if (shop.vendor_status !== 'approved')
    throw new Refusal(paymentRefusals.vendor_not_approved);
  const tokenId = tokenIdOf(nonce);

  const {driver_id, expires_at} = await db.transaction().execute(async tx => {
    const token = (await lockTokens(tx, [tokenId])).get(tokenId);
    if (!token) throw new Refusal(paymentRefusals.token_unknown);
    const refusal = tokenRefusal(token, shop.id, clock.now());
    if (refusal) throw new Refusal(refusal);
    if (token.held_by) return token;

    const held = {
      ...token,
      held_by: shop.id,
      expires_at: later(clock.now(), SCAN_HOLD_MS),
    };
    await saveTokens(tx, [held]);
    return held;
  });
  watchers.wake(driver_id);

  const now = clock.now();
  const recent = await selectPayments(db)
    .where('driver_id', '=', driver_id)
    .where('vendor_id', '=', shop.id)
    .where('payments.created_at', '>', later(now, -REPEAT_PAYMENT_WARNING_MS))
    .orderBy('payments.created_at', 'desc')
    .limit(1)
    .executeTakeFirst();
  return {
    held_until: expires_at.toISOString(),
    hold_ends_in_ms: expires_at.getTime() - now.getTime(),
    recent_payment: recent ? toPayment(recent, isTestMoney) : null,
  };
}
