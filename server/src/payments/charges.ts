import type {Payment} from '@vms/core/api/payments';
import {sqlState} from '../database/pool';
import {
  pipelinedTransaction,
  prepared,
  type Runner,
} from '../database/prepared';
import {Refusal} from '../http/refusal';
import {postEntries, type Entry} from '../ledger/entries';
import {batched} from '../lib/batched';
import type {Services} from '../services';
import {
  decideCharge,
  keyInShop,
  type ChargeRequest,
  type MadePayment,
  type Till,
} from './chargeRules';
import {lockTokens, saveTokens} from './lockedTokens';
import type {PayWatchers} from './payActivity';
import {toPayment} from './receipts';

const findPaymentsByKey = prepared<MadePayment, [keys: (string | null)[]]>(
  'find_payments_by_key',
  `select id, driver_id, vendor_id, amount_cents, service_type, idempotency_key, created_at
   from payments where idempotency_key = any($1::text[])`,
);

const insertPayments = prepared<never, [rows: string, now: Date]>(
  'insert_payments',
  `insert into payments (id, driver_id, vendor_id, amount_cents, service_type, idempotency_key, created_at)
   select *, $2::timestamptz from json_to_recordset($1::text::json) as (
     id uuid, driver_id uuid, vendor_id uuid, amount_cents bigint, service_type text, idempotency_key text
   )`,
);

async function openTill(
  tx: Runner,
  {clock}: Services,
  requests: ChargeRequest[],
): Promise<Till> {
  const [tokens, paid] = await Promise.all([
    lockTokens(
      tx,
      requests.map(request => request.tokenId),
    ),
    // Read under the locks, so a resent charge sees the payment that its first sending made.
    findPaymentsByKey(
      tx,
      requests.map(request => request.idempotencyKey),
    ),
  ]);
  return {
    now: clock.now(),
    tokens,
    paymentsByKey: new Map(
      paid.map(payment => [
        keyInShop(payment.vendor_id, payment.idempotency_key),
        payment,
      ]),
    ),
    changedTokens: new Set(),
    newPayments: [],
  };
}

async function saveTill(
  tx: Runner,
  {now, changedTokens, newPayments}: Till,
): Promise<void> {
  if (changedTokens.size === 0) return;
  const entries = newPayments.map((payment): Entry => ({
    kind: 'payment',
    sourceId: payment.id,
    wallet: payment.driver_id,
    shop: payment.vendor_id,
    amountCents: payment.amount_cents,
  }));
  await Promise.all([
    saveTokens(tx, changedTokens),
    insertPayments(tx, JSON.stringify(newPayments), now),
    postEntries(tx, entries, now),
  ]);
}

/** Charges that are waiting together share one transaction, and nobody is answered before it commits. */
export function chargeTaker(
  services: Services,
  watchers: PayWatchers,
): (request: ChargeRequest) => Promise<Payment> {
  async function chargeTogether(
    requests: ChargeRequest[],
  ): Promise<(Payment | Error)[]> {
    const {till, replies} = await pipelinedTransaction(
      services.pool,
      tx => openTill(tx, services, requests),
      async (tx, opened) => {
        const decided = requests.map(request => {
          const outcome = decideCharge(opened, request);
          return 'code' in outcome
            ? new Refusal(outcome)
            : toPayment(
                {...outcome, business_name: request.shop.business_name ?? ''},
                services.isTestMoney,
              );
        });
        await saveTill(tx, opened);
        return {till: opened, replies: decided};
      },
    );
    for (const token of till.changedTokens) watchers.wake(token.driver_id);
    return replies;
  }

  return batched(async (requests: ChargeRequest[]) => {
    try {
      return await chargeTogether(requests);
    } catch (error) {
      // Only an error from the database itself proves that nothing was committed.
      if (!sqlState(error)) throw error;
      // Alone, a bad request cannot fail its neighbours, and one that lost a race for its key finds the winner.
      const replies: (Payment | Error)[] = [];
      for (const request of requests) {
        replies.push(
          ...(await chargeTogether([request]).catch((failure: Error) => [
            failure,
          ])),
        );
      }
      return replies;
    }
  });
}
