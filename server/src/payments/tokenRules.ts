import {paymentRefusals} from '@vms/core/api/payments';
import type {RefusalKind} from '@vms/core/api/refusals';
import {normalizeCode, REFUSALS_PER_CODE} from '@vms/core/payCode';
import {idOfSecret} from '../lib/secrets';

export interface TokenState {
  expires_at: Date;
  held_by: string | null;
  refusals: number;
  is_cancelled: boolean;
  payment_id: string | null;
}

export function tokenIdOf(nonce: string): string {
  return idOfSecret(normalizeCode(nonce));
}

export function hasEnded(token: TokenState, now: Date): boolean {
  return (
    token.is_cancelled ||
    token.refusals >= REFUSALS_PER_CODE ||
    token.expires_at.getTime() <= now.getTime()
  );
}

/** Why this shop cannot scan or charge the code now, if it cannot. */
export function tokenRefusal(
  token: TokenState,
  vendorId: string,
  now: Date,
): RefusalKind | null {
  if (token.payment_id) return paymentRefusals.token_used;
  if (hasEnded(token, now)) return paymentRefusals.token_expired;
  if (token.held_by && token.held_by !== vendorId)
    return paymentRefusals.token_used;
  return null;
}
