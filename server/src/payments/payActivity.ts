import {EventEmitter, once} from 'node:events';
import {
  PAY_ACTIVITY_WAIT_MS,
  type PayActivity,
  type PayCodeActivity,
} from '@vms/core/api/payments';
import {later, MINUTE_MS} from '@vms/core/duration';
import {prepared} from '../database/prepared';
import {idOfSecret} from '../lib/secrets';
import type {Services} from '../services';
import {toPayment, type PaymentFacts} from './receipts';
import {hasEnded, type TokenState} from './tokenRules';

const RECENT_MS = 10 * MINUTE_MS;
/** A change made by another server process is seen within this time. */
const RECHECK_MS = 300;

/** Wakes this process's held requests. NOTIFY would reach the others too, but halves the charge rate. */
export class PayWatchers {
  private readonly events = new EventEmitter().setMaxListeners(0);
  isClosing = false;

  wake(driverId: string): void {
    this.events.emit(driverId);
  }

  async nextChance(driverId: string): Promise<void> {
    await once(this.events, driverId, {
      signal: AbortSignal.timeout(RECHECK_MS),
    }).catch(() => undefined);
  }
}

type ActivityRow = {balance_cents: number} & (
  | {id: null}
  | (TokenState &
      Omit<PaymentFacts, 'business_name'> & {business_name: string | null})
);

const selectActivity = prepared<ActivityRow, [driverId: string, since: Date]>(
  'select_pay_activity',
  `select w.balance_cents, t.id, t.expires_at, t.held_by, t.refusals, t.is_cancelled, t.payment_id,
          v.business_name, p.vendor_id, p.service_type, p.amount_cents, p.created_at
   from wallets w
   left join lateral (
     select * from pay_tokens where driver_id = w.user_id and created_at > $2
     order by created_at desc limit 50
   ) t on true
   left join payments p on p.id = t.payment_id
   left join vendors v on v.id = coalesce(p.vendor_id, t.held_by)
   where w.user_id = $1
   order by t.created_at desc, t.id`,
);

function stateOf(token: TokenState, now: Date): PayCodeActivity['state'] {
  if (token.payment_id) return 'paid';
  if (hasEnded(token, now)) return 'ended';
  return token.held_by ? 'scanned' : 'ready';
}

async function readActivity(
  {db, clock, isTestMoney}: Services,
  driverId: string,
): Promise<PayActivity> {
  const now = clock.now();
  const rows = await selectActivity(db, driverId, later(now, -RECENT_MS));
  const balance_cents = rows[0]?.balance_cents ?? 0;
  const codes = rows
    .filter(row => row.id !== null)
    .map((row): PayCodeActivity => ({
      id: row.id,
      state: stateOf(row, now),
      business_name: row.business_name,
      expires_in_ms: Math.max(0, row.expires_at.getTime() - now.getTime()),
      payment: row.payment_id
        ? toPayment(
            {
              ...row,
              id: row.payment_id,
              business_name: row.business_name ?? '',
            },
            isTestMoney,
          )
        : null,
    }));
  const version = idOfSecret(
    `${balance_cents} ${codes.map(code => code.id + code.state).join()}`,
  );
  return {version, balance_cents, codes};
}

export async function awaitActivity(
  services: Services,
  watchers: PayWatchers,
  driverId: string,
  seen: string | undefined,
  isAbandoned: () => boolean,
): Promise<PayActivity> {
  const deadline = performance.now() + PAY_ACTIVITY_WAIT_MS;
  for (;;) {
    // Listening starts before the read, so a wake between the two is not lost.
    const nextChance = watchers.nextChance(driverId);
    const activity = await readActivity(services, driverId);
    if (
      activity.version !== seen ||
      watchers.isClosing ||
      performance.now() + RECHECK_MS > deadline
    )
      return activity;
    await nextChance;
    if (isAbandoned()) return activity;
  }
}
