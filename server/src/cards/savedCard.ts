import {randomUUID} from 'node:crypto';
import {HOUR_MS, later} from '@vms/core/duration';
import type {Db} from '../database/tables';
import {lockWallet} from '../ledger/wallets';
import type {Services} from '../services';
import {withdrawUnsentCharges} from './chargeRecords';

/** A card page lives 15 minutes. One with no outcome long after that was abandoned. */
const ABANDONED_AFTER_MS = HOUR_MS;

export interface SavedCard {
  card_ref: string;
  label: string;
}

/** Returns the address of the page where the driver enters a card. */
export async function openCardPage(
  {db, clock, cards}: Services,
  userId: string,
  serverUrl: string,
): Promise<string> {
  const id = randomUUID();
  const url = await cards.startSetup({id, userId}, serverUrl);
  await db
    .insertInto('card_setups')
    .values({id, user_id: userId, created_at: clock.now()})
    .execute();
  return url;
}

/** Asks the processor what became of the driver's card pages. A browser's word is never taken for it. */
export async function collectSavedCard(
  {db, clock, cards}: Services,
  userId: string,
): Promise<void> {
  const setups = await db
    .selectFrom('card_setups')
    .select(['id', 'created_at'])
    .where('user_id', '=', userId)
    .orderBy('created_at')
    .execute();
  const answers = await Promise.all(
    setups.map(async setup => ({
      ...setup,
      outcome: await cards.readSetup({id: setup.id, userId}),
    })),
  );
  for (const {id, created_at, outcome} of answers) {
    const isAbandoned = later(created_at, ABANDONED_AFTER_MS) < clock.now();
    if (outcome.status === 'pending' && !isAbandoned) continue;
    await db.transaction().execute(async tx => {
      await lockWallet(tx, userId);
      const collected = await tx
        .deleteFrom('card_setups')
        .where('id', '=', id)
        .returning('id')
        .executeTakeFirst();
      if (!collected || outcome.status !== 'succeeded') return;
      await withdrawUnsentCharges(tx, {user_id: userId});
      const card: SavedCard = {card_ref: outcome.cardRef, label: outcome.label};
      await tx
        .insertInto('saved_cards')
        .values({user_id: userId, ...card})
        .onConflict(conflict => conflict.column('user_id').doUpdateSet(card))
        .execute();
    });
  }
}

export function savedCard(
  db: Db,
  userId: string,
): Promise<SavedCard | undefined> {
  return db
    .selectFrom('saved_cards')
    .select(['card_ref', 'label'])
    .where('user_id', '=', userId)
    .executeTakeFirst();
}
