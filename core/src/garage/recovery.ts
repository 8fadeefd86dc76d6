import {compareText} from './order';
import {allReadings} from './readingLog';
import {DEFAULT_PREFERENCES, type Change, type Edit} from './records';
import {listVehicles, type Replica} from './replica';

// After the server is restored from a backup, a phone downloads everything again,
// ticks off what the server still has, and sends back the rest.

function heldChanges(replica: Replica): Change[] {
  const {preferences, removals} = replica;
  return [
    ...(preferences.updated_at > DEFAULT_PREFERENCES.updated_at
      ? [preferences]
      : []),
    ...Object.values(removals),
    ...listVehicles(replica).flatMap(
      ({record, intervals, services, months}) => [
        record,
        ...intervals,
        ...services,
        ...allReadings(months).filter(({source}) => source !== 'service'),
      ],
    ),
  ];
}

export function startRecovery(replica: Replica, cursor: string): Replica {
  const unconfirmed = heldChanges(replica).map(({id}) => id);
  return {...replica, cursor, is_downloading: true, unconfirmed};
}

function unconfirmedChanges(replica: Replica): Change[] {
  const ids = new Set(replica.unconfirmed);
  return heldChanges(replica).filter(({id}) => ids.has(id));
}

const beats = (held: Change, stored: Change): boolean =>
  stored.kind !== 'removal' &&
  (held.kind === 'removal' || held.updated_at > stored.updated_at);

/** Leaves out of a downloaded page whatever the phone has a later version of. */
export function tickOff(
  replica: Replica,
  page: Change[],
): {changes: Change[]; unconfirmed: string[] | null} {
  if (!replica.unconfirmed) return {changes: page, unconfirmed: null};
  const held = new Map(
    unconfirmedChanges(replica).map(change => [change.id, change]),
  );
  const changes = page.filter(stored => {
    const own = held.get(stored.id);
    return !own || !beats(own, stored);
  });
  for (const {id} of changes) held.delete(id);
  return {changes, unconfirmed: [...held.keys()]};
}

/** Queues what was lost, ahead of the waiting edits: vehicles first, then the rest in the order it was done. */
export function finishRecovery(replica: Replica, newId: () => string): Replica {
  const lost = unconfirmedChanges(replica)
    .sort(
      (a, b) =>
        Number(b.kind === 'vehicle') - Number(a.kind === 'vehicle') ||
        compareText(a.updated_at, b.updated_at),
    )
    .map((change): Edit => ({id: newId(), change, confirm_jump: true}));
  return {...replica, unconfirmed: null, queue: lost.concat(replica.queue)};
}
