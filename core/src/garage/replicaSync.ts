import {
  MAX_EDITS_PER_SYNC,
  type SyncReply,
  type SyncRequest,
} from '../api/sync';
import {vehicleIdOf, type Change, type Removal} from './records';
import {finishRecovery, startRecovery, tickOff} from './recovery';
import {
  waitingIds,
  withChanges,
  type Correction,
  type Replica,
} from './replica';

export function syncRequest({
  cursor,
  queue,
  unconfirmed,
}: Replica): SyncRequest {
  // During a recovery, an edit may be to a vehicle that the server has yet to get back.
  return {cursor, edits: unconfirmed ? [] : queue.slice(0, MAX_EDITS_PER_SYNC)};
}

/** Whether another request should follow at once. */
export function hasMoreToSync({queue, is_downloading}: Replica): boolean {
  return queue.length > 0 || is_downloading;
}

function removalOf(change: Change): Removal[] {
  const vehicle_id = vehicleIdOf(change);
  const {id, updated_at} = change;
  return vehicle_id ? [{kind: 'removal', id, vehicle_id, updated_at}] : [];
}

/** A vehicle's removal stands for those of all its records. */
function withRemovals(
  known: Replica['removals'],
  changes: Change[],
): Replica['removals'] {
  const added = changes.filter(change => change.kind === 'removal');
  if (added.length === 0) return known;
  const all = [...Object.values(known), ...added];
  const ids = new Set(all.map(({id}) => id));
  return Object.fromEntries(
    all
      .filter(({id, vehicle_id}) => id === vehicle_id || !ids.has(vehicle_id))
      .map(removal => [removal.id, removal]),
  );
}

/**
 * Takes in the reply to `request`. The replica may have been edited since the request
 * was built, and a reply that comes late or twice changes nothing.
 */
export function absorb(
  replica: Replica,
  request: SyncRequest,
  reply: SyncReply,
  newId: () => string,
): Replica {
  if (request.cursor !== replica.cursor) return replica;
  if (reply.is_restored) return startRecovery(replica, reply.cursor);
  const sentIds = new Set(request.edits.map(({id}) => id));
  const answered = replica.queue.filter(({id}) => sentIds.has(id));
  const isIdle =
    answered.length === 0 &&
    reply.cursor === replica.cursor &&
    reply.has_more === replica.is_downloading;
  if (isIdle) return replica;

  const queue = replica.queue.filter(({id}) => !sentIds.has(id));
  const waiting = waitingIds({queue});
  const problems = new Map(
    reply.refused.map(each => [each.edit_id, each.problem]),
  );
  // Only a record's last edit decides whether it needs correcting.
  const lastEdits = new Map(answered.map(edit => [edit.change.id, edit]));
  const refused = [...lastEdits.values()].flatMap(
    ({id, change}): Correction[] => {
      const problem = problems.get(id);
      return problem && !waiting.has(change.id) ? [{change, problem}] : [];
    },
  );

  // The reply holds the server's version of each refused record. If it has none, it never took the record.
  const returnedIds = new Set(reply.changes.map(({id}) => id));
  const neverTaken = refused.flatMap(({change}) =>
    returnedIds.has(change.id) ? [] : removalOf(change),
  );
  const {changes, unconfirmed} = tickOff(replica, reply.changes);
  const settled = changes.filter(({id}) => !waiting.has(id));

  const removedIds = new Set(
    [...reply.changes, ...queue.map(({change}) => change)]
      .filter(({kind}) => kind === 'removal')
      .map(({id}) => id),
  );
  const corrections = replica.corrections
    .filter(({change}) => !lastEdits.has(change.id))
    .concat(refused)
    .filter(
      ({change}) =>
        !removedIds.has(change.id) &&
        !removedIds.has(vehicleIdOf(change) ?? ''),
    );

  const next = {
    ...withChanges(replica, settled.concat(neverTaken)),
    cursor: reply.cursor,
    is_downloading: reply.has_more,
    queue,
    corrections,
    removals: withRemovals(replica.removals, changes),
    unconfirmed,
  };
  return unconfirmed && !reply.has_more ? finishRecovery(next, newId) : next;
}
