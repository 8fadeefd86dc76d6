import {paymentRefusals, type Charge} from '@vms/core/api/payments';
import {commonRefusals, type RefusalKind} from '@vms/core/api/refusals';
import {MAX_CHARGE_CENTS} from '@vms/core/money';
import {v7 as uuidv7} from 'uuid';
import type {Caller} from '../accounts/sessions';
import type {LockedToken} from './lockedTokens';
import {ERASED_SERVICE, type PaymentRow} from './tables';
import {tokenRefusal} from './tokenRules';

export interface ChargeRequest extends Omit<Charge, 'nonce'> {
  shop: Caller;
  tokenId: string;
  idempotencyKey: string | null;
}

export type MadePayment = Omit<PaymentRow, 'refunded_cents' | 'payout_id'>;

/** What a batch of charges has locked and read, and what it must write. */
export interface Till {
  now: Date;
  tokens: Map<string, LockedToken>;
  paymentsByKey: Map<string, MadePayment>;
  changedTokens: Set<LockedToken>;
  newPayments: MadePayment[];
}

/** A key belongs to one shop. */
export function keyInShop(
  vendorId: string,
  idempotencyKey: string | null,
): string {
  return vendorId + idempotencyKey;
}

function isSameSale(
  paid: MadePayment,
  request: ChargeRequest,
  token: LockedToken | undefined,
): boolean {
  return (
    paid.amount_cents === request.amount_cents &&
    [request.service_type, ERASED_SERVICE].includes(paid.service_type) &&
    // A code that is no longer on record cannot contradict the key.
    (!token || token.driver_id === paid.driver_id)
  );
}

/** All the rules of a charge, in their order. It updates the till, so the next charge sees this one. */
export function decideCharge(
  till: Till,
  request: ChargeRequest,
): MadePayment | RefusalKind {
  const {shop, amount_cents, service_type, idempotencyKey} = request;
  const token = till.tokens.get(request.tokenId);
  const key = idempotencyKey && keyInShop(shop.id, idempotencyKey);

  const paid = key && till.paymentsByKey.get(key);
  if (paid)
    return isSameSale(paid, request, token)
      ? paid
      : commonRefusals.idempotency_mismatch;
  if (shop.vendor_status !== 'approved')
    return paymentRefusals.vendor_not_approved;
  if (!token) return paymentRefusals.token_unknown;
  const refusal = tokenRefusal(token, shop.id, till.now);
  if (refusal) return refusal;

  till.changedTokens.add(token);
  if (
    amount_cents < 1 ||
    amount_cents > Math.min(MAX_CHARGE_CENTS, token.wallet.balance_cents)
  ) {
    token.refusals += 1;
    return paymentRefusals.insufficient_funds;
  }

  const payment: MadePayment = {
    id: uuidv7(),
    driver_id: token.driver_id,
    vendor_id: shop.id,
    amount_cents,
    service_type,
    idempotency_key: idempotencyKey,
    created_at: till.now,
  };
  token.payment_id = payment.id;
  token.wallet.balance_cents -= amount_cents;
  till.newPayments.push(payment);
  if (key) till.paymentsByKey.set(key, payment);
  return payment;
}
