import {paymentRefusals, type Scan} from '@vms/core/api/payments';
import {later} from '@vms/core/duration';
import {REPEAT_PAYMENT_WARNING_MS, SCAN_HOLD_MS} from '@vms/core/payCode';
import type {Caller} from '../accounts/sessions';
import {
  pipelinedTransaction,
  prepared,
  type Runner,
} from '../database/prepared';
import {Refusal} from '../http/refusal';
import {batched} from '../lib/batched';
import type {Services} from '../services';
import {lockTokens, saveTokens, type LockedToken} from './lockedTokens';
import type {PayWatchers} from './payActivity';
import {toPayment, type PaymentFacts} from './receipts';
import {tokenRefusal} from './tokenRules';

export interface ScanRequest {
  shop: Caller;
  tokenId: string;
}

type RecentPayment = Omit<PaymentFacts, 'business_name'> & {request: number};

// The inner offset keeps the search on the driver's index, since a busy shop has far more rows.
const findRecentPayments = prepared<
  RecentPayment,
  [tokenIds: string[], vendorIds: string[], since: Date]
>(
  'find_recent_payments',
  `select scan.number - 1 as request, recent.*
   from unnest($1::uuid[], $2::uuid[]) with ordinality as scan (token_id, vendor_id, number)
   join pay_tokens t on t.id = scan.token_id
   join lateral (
     select * from (
       select id, vendor_id, service_type, amount_cents, created_at from payments
       where driver_id = t.driver_id and created_at > $3 order by created_at desc, id desc offset 0
     ) by_driver where vendor_id = scan.vendor_id limit 1
   ) recent on true`,
);

/** Checks the code and starts the shop's hold, unless it has one already. */
function holdToken(
  token: LockedToken | undefined,
  shop: Caller,
  now: Date,
): LockedToken | Refusal {
  if (shop.vendor_status !== 'approved')
    return new Refusal(paymentRefusals.vendor_not_approved);
  if (!token) return new Refusal(paymentRefusals.token_unknown);
  const refusal = tokenRefusal(token, shop.id, now);
  if (refusal) return new Refusal(refusal);
  if (!token.held_by) {
    token.held_by = shop.id;
    token.expires_at = later(now, SCAN_HOLD_MS);
  }
  return token;
}

export function scanTaker(
  {pool, clock, isTestMoney}: Services,
  watchers: PayWatchers,
): (request: ScanRequest) => Promise<Scan> {
  return batched<ScanRequest, Scan>(async requests => {
    const tokenIds = requests.map(request => request.tokenId);
    const held = new Set<LockedToken>();

    const read = (
      tx: Runner,
    ): Promise<[Map<string, LockedToken>, RecentPayment[]]> =>
      Promise.all([
        lockTokens(tx, tokenIds),
        findRecentPayments(
          tx,
          tokenIds,
          requests.map(request => request.shop.id),
          later(clock.now(), -REPEAT_PAYMENT_WARNING_MS),
        ),
      ]);

    const replies = await pipelinedTransaction(
      pool,
      read,
      async (tx, [tokens, recentPayments]) => {
        const now = clock.now();
        const scans = requests.map(({shop, tokenId}, index): Scan | Refusal => {
          const token = holdToken(tokens.get(tokenId), shop, now);
          if (token instanceof Refusal) return token;
          held.add(token);
          const recent = recentPayments.find(
            payment => payment.request === index,
          );
          return {
            held_until: token.expires_at.toISOString(),
            hold_ends_in_ms: token.expires_at.getTime() - now.getTime(),
            recent_payment: recent
              ? toPayment(
                  {...recent, business_name: shop.business_name ?? ''},
                  isTestMoney,
                )
              : null,
          };
        });
        await saveTokens(tx, held);
        return scans;
      },
    );
    for (const token of held) watchers.wake(token.driver_id);
    return replies;
  });
}
