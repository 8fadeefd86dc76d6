import {isDeepStrictEqual} from 'node:util';
import {DAY_MS, HOUR_MS, later, MINUTE_MS} from '@vms/core/duration';
import {settlePendingCharges} from '../cards/cardCharges';
import {within} from '../lib/within';
import type {Services} from '../services';
import {changeDeletion, findDeletionOf, underLock} from './account';
import {refundToCards} from './cardRefunds';
import {erase} from './erasure';
import {REQUESTS_END_MS} from './freeze';
import {tellPerson} from './letter';
import {readStanding, type Standing} from './standing';
import type {DeletionRow} from './tables';

/** The processor forgets the card within 30 days, even with a refund still unanswered. */
const FORGET_CARD_BY_MS = 29 * DAY_MS;

interface Visit {
  erasedAt: Date;
  /** The standing at that moment. Money may have moved since. */
  told: Standing;
  hasFailed: boolean;
}

async function forgetCard(
  {db, cards}: Services,
  {user_id, is_card_forgotten, purge_at, requested_at}: DeletionRow,
  {isCardBusy}: Standing,
  now: Date,
): Promise<void> {
  const from = isCardBusy ? later(requested_at, FORGET_CARD_BY_MS) : purge_at;
  if (is_card_forgotten || now < from) return;
  await cards.forgetCustomer(user_id);
  await changeDeletion(db, user_id, {is_card_forgotten: true});
}

/** The older a deletion, the less often it is looked at. */
function nextVisit(
  {requested_at, purge_at}: DeletionRow,
  now: Date,
  isWaiting: boolean,
): Date | null {
  const ageMs = now.getTime() - requested_at.getTime();
  if (ageMs < REQUESTS_END_MS) return later(requested_at, REQUESTS_END_MS);
  if (isWaiting) return later(now, Math.min(ageMs, HOUR_MS));
  return now < purge_at ? purge_at : null;
}

/** Books the purge once it is due, drops the contact unless money still needs it, and plans the next visit. */
function endVisit(
  {db}: Services,
  deletion: DeletionRow,
  {erasedAt, told, hasFailed}: Visit,
): Promise<unknown> {
  return underLock(db, deletion, async tx => {
    const {money, balanceCents, isCardBusy} = await readStanding(
      tx,
      deletion,
      erasedAt,
    );
    const isUnsettled =
      isCardBusy ||
      told.isCardBusy ||
      money.undecided_cents > 0 ||
      !isDeepStrictEqual(money, told.money);
    const isPurged = erasedAt >= deletion.purge_at;
    const needsContact = isUnsettled || money.owed_cents > 0;
    return changeDeletion(tx, deletion.user_id, {
      ...(isPurged && {purged_at: deletion.purged_at ?? erasedAt}),
      ...(isPurged && !needsContact && {sealed_contact: null}),
      due_at: nextVisit(deletion, erasedAt, isUnsettled || hasFailed),
      seen_cents: balanceCents,
    });
  });
}

/**
 * Takes a frozen account as far as it can go now. Every step may be repeated, and
 * a card processor or mail server that is down or slow holds up no other step.
 */
export async function carryOn(
  services: Services,
  userId: string,
  cardWaitMs = MINUTE_MS,
): Promise<void> {
  const {db, clock, log} = services;
  const deletion = (await findDeletionOf(db, userId)) as DeletionRow;
  let hasFailed = false;
  const retryLater = (err: unknown): void => {
    hasFailed = true;
    log.warn({err, user_id: userId}, 'a deletion step will be tried again');
  };

  if (deletion.role === 'driver') {
    const cardWork = settlePendingCharges(services, userId)
      .catch(retryLater)
      .then(() => refundToCards(services, deletion))
      .catch(retryLater);
    await within(cardWaitMs, cardWork);
  }
  const erasedAt = clock.now();
  const told = await underLock(db, deletion, async tx => {
    await erase(tx, deletion, erasedAt);
    return readStanding(tx, deletion, erasedAt);
  });
  await tellPerson(services, deletion, told.money).catch(retryLater);
  await forgetCard(services, deletion, told, erasedAt).catch(retryLater);
  await endVisit(services, deletion, {erasedAt, told, hasFailed});
}
