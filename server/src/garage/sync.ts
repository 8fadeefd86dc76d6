import {changeSchemas} from '@vms/core/api/garageRecords';
import {
  MAX_CHANGES_PER_SYNC,
  type RefusedEdit,
  type SyncReply,
  type SyncRequest,
} from '@vms/core/api/sync';
import {DAY_MS, later} from '@vms/core/duration';
import {clampedToNow} from '@vms/core/garage/clamp';
import {
  problem,
  validated,
  type OrProblem,
  type Problem,
} from '@vms/core/garage/problems';
import {vehicleIdOf, type Change, type Edit} from '@vms/core/garage/records';
import {prepared} from '../database/prepared';
import type {Db} from '../database/tables';
import type {Job} from '../jobs/job';
import type {Services} from '../services';
import {cursorAt, FIRST_CURSOR, isKnownCursor, versionOf} from './cursor';
import {findRecords, type Driver} from './records';
import type {RecordRow} from './tables';
import {GarageWriter} from './writer';

/** After this long a repeated edit is judged by its stamp alone. */
const EDIT_MEMORY_MS = 90 * DAY_MS;

type Outcome = 'applied' | 'superseded' | Problem;

function readChange(sent: Change): OrProblem<{value: Change}> {
  if (Object.hasOwn(changeSchemas, sent.kind))
    return validated(changeSchemas[sent.kind], sent);
  const message = 'This server does not know that kind of record.';
  return {problem: problem('invalid_request', {field: 'kind', message})};
}

async function receive(
  tx: Db,
  userId: string,
  writer: GarageWriter,
  edit: Edit,
): Promise<Outcome> {
  const read = readChange(edit.change);
  if ('problem' in read) return read.problem;
  const {id, kind} = read.value;
  const vehicleId = vehicleIdOf(read.value) ?? id;
  const found = await findRecords(tx, userId, [id, vehicleId]);
  const [old, vehicle] = [found.get(id), found.get(vehicleId)];

  if (old?.kind === 'removal' || vehicle?.kind === 'removal')
    return 'superseded';
  if (vehicleId !== id && vehicle?.kind !== 'vehicle') {
    const message = 'Its vehicle is not on the server.';
    return kind === 'removal' ? 'superseded' : problem('not_found', {message});
  }
  const change = clampedToNow(read.value, old, writer.moment);
  if (old && kind !== 'removal' && change.updated_at < old.updated_at)
    return 'superseded';
  return (await writer.save({...edit, change}, old)) ?? 'applied';
}

interface Received {
  refused: RefusedEdit[];
  /** Records of which the phone may hold a version that the server does not. */
  unappliedIds: string[];
}

async function receiveAll(
  tx: Db,
  user_id: string,
  writer: GarageWriter,
  edits: Edit[],
): Promise<Received> {
  const repeats = await tx
    .selectFrom('garage_edits')
    .select('id')
    .where('user_id', '=', user_id)
    .where(
      'id',
      'in',
      edits.map(({id}) => id),
    )
    .execute();
  const seen = new Set(repeats.map(({id}) => id));
  const applied: string[] = [];
  const received: Received = {refused: [], unappliedIds: []};

  for (const edit of edits) {
    const outcome = seen.has(edit.id)
      ? 'superseded'
      : await receive(tx, user_id, writer, edit);
    seen.add(edit.id);
    if (outcome === 'applied') applied.push(edit.id);
    else received.unappliedIds.push(edit.change.id);
    if (typeof outcome === 'object')
      received.refused.push({edit_id: edit.id, problem: outcome});
  }

  if (applied.length > 0) {
    await tx
      .insertInto('garage_edits')
      .values(applied.map(id => ({user_id, id, applied_at: writer.moment.now})))
      .execute();
  }
  return received;
}

const selectChanges = prepared<
  Pick<RecordRow, 'record' | 'version'>,
  [userId: string, version: number]
>(
  'garage_changes',
  `select record, version from garage_records where user_id = $1 and version > $2::bigint
   order by version limit ${MAX_CHANGES_PER_SYNC + 1}`,
);

async function replyTo(
  db: Db,
  userId: string,
  cursor: string,
  {refused, unappliedIds}: Received,
): Promise<SyncReply> {
  const rows = await selectChanges(db, userId, versionOf(cursor));
  const page = rows.slice(0, MAX_CHANGES_PER_SYNC);
  const changes = await findRecords(db, userId, unappliedIds);
  for (const {record} of page) changes.set(record.id, record);
  const last = page.at(-1);
  return {
    changes: [...changes.values()],
    refused,
    cursor: last ? await cursorAt(db, userId, last.version) : cursor,
    has_more: rows.length > page.length,
  };
}

const START_AGAIN: SyncReply = {
  changes: [],
  refused: [],
  cursor: FIRST_CURSOR,
  has_more: true,
  is_restored: true,
};

export async function sync(
  {db, clock}: Services,
  driver: Driver,
  {cursor, edits}: SyncRequest,
): Promise<SyncReply> {
  const since = cursor ?? FIRST_CURSOR;
  if (!(await isKnownCursor(db, driver.id, since))) return START_AGAIN;
  if (edits.length === 0)
    return replyTo(db, driver.id, since, {refused: [], unappliedIds: []});
  return db.transaction().execute(async tx => {
    const received = await GarageWriter.run(tx, driver, clock.now(), writer =>
      receiveAll(tx, driver.id, writer, edits),
    );
    return replyTo(tx, driver.id, since, received);
  });
}

export const forgetOldEdits: Job = {
  name: 'forget-old-edits',
  cron: '40 * * * *',
  async run({db, clock}) {
    await db
      .deleteFrom('garage_edits')
      .where('applied_at', '<', later(clock.now(), -EDIT_MEMORY_MS))
      .execute();
  },
};
