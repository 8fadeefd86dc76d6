import {later} from '@vms/core/duration';
import {hasLapsed, KEEP_SPOT_FOR_MS} from '@vms/core/roadside/states';
import type {Job} from '../jobs/job';
import {sweep} from '../lib/sweep';
import type {Services} from '../services';
import {assistIsActive} from './conditions';
import {tellOfExpiry} from './notices';
import type {AssistRow} from './tables';

/** Closes a request whose time is up. Readers call it too, so nobody waits for the job. */
export async function upToDate(
  {db, clock}: Services,
  assist: AssistRow,
): Promise<AssistRow> {
  const now = clock.now();
  if (!hasLapsed(assist, now)) return assist;
  return db.transaction().execute(async tx => {
    const locked = await tx
      .selectFrom('assists')
      .selectAll()
      .where('id', '=', assist.id)
      .forUpdate()
      .executeTakeFirst();
    if (locked && !hasLapsed(locked, now)) return locked;

    const change = {state: 'expired' as const, updated_at: now};
    if (locked) {
      await tx
        .updateTable('assists')
        .set(change)
        .where('id', '=', locked.id)
        .execute();
      await tellOfExpiry(tx, now, locked);
    }
    return {...(locked ?? assist), ...change};
  });
}

const SWEEP_SIZE = 200;

export const expireAssists: Job = {
  name: 'expire-assists',
  cron: '* * * * *',
  async run(services) {
    const due = services.db
      .selectFrom('assists')
      .selectAll()
      .where(assistIsActive)
      .where('closes_at', '<=', services.clock.now())
      .limit(SWEEP_SIZE);
    let lapsed;
    do {
      lapsed = await due.execute();
      await sweep(lapsed, assist => upToDate(services, assist));
    } while (lapsed.length === SWEEP_SIZE);
  },
};

export const eraseAssistSpots: Job = {
  name: 'erase-assist-spots',
  cron: '*/5 * * * *',
  async run({db, clock}) {
    // The note goes too, since it often describes the place.
    await db
      .updateTable('assists')
      .set({lat: null, lon: null, note: ''})
      .where('lat', 'is not', null)
      .where('closes_at', '<=', later(clock.now(), -KEEP_SPOT_FOR_MS))
      .execute();
  },
};
