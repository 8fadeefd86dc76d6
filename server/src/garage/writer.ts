import {checkEdit, type Surroundings} from '@vms/core/garage/editRules';
import type {Problem} from '@vms/core/garage/problems';
import {
  readingOf,
  vehicleIdOf,
  type Change,
  type Edit,
  type GarageRecord,
  type Moment,
} from '@vms/core/garage/records';
import {prepared} from '../database/prepared';
import type {Db} from '../database/tables';
import {commitVersions} from './cursor';
import {
  countIntervals,
  listVehicleIds,
  readLogAround,
  storeNewRecords,
  storeRecord,
  type Driver,
} from './records';
import {settleReminders, withdrawOrphans} from './reminders';

const RECORDS_PER_INSERT = 2_000;

const takeLock = prepared<{version: number}, [userId: string]>(
  'garage_lock',
  `insert into garages (user_id, version) values ($1, 0)
   on conflict (user_id) do update set version = garages.version returning version`,
);

/**
 * Locks a driver's garage until the transaction ends, and returns its version. Versions are
 * handed out under this lock, so they commit in order and a cursor can never skip one.
 */
export async function lockGarage(tx: Db, userId: string): Promise<number> {
  const [row] = await takeLock(tx, userId);
  return row?.version ?? 0;
}

/** The one way in which garage records are written, by routes, sync and imports alike. */
export class GarageWriter {
  private readonly touched = new Set<string>();

  private constructor(
    private readonly tx: Db,
    private readonly userId: string,
    readonly moment: Moment,
    private version: number,
  ) {}

  /** Reminders are settled once, after all of `work`, so a typo that it also corrects sends none. */
  static async run<Result>(
    tx: Db,
    driver: Driver,
    now: Date,
    work: (writer: GarageWriter) => Promise<Result>,
  ): Promise<Result> {
    const moment = {now, timeZone: driver.time_zone};
    const lockedAt = await lockGarage(tx, driver.id);
    const writer = new GarageWriter(tx, driver.id, moment, lockedAt);
    const result = await work(writer);

    for (const vehicleId of writer.touched)
      await settleReminders(tx, driver.id, vehicleId, moment);
    if (writer.version > lockedAt)
      await commitVersions(tx, driver.id, lockedAt + 1, writer.version);
    return result;
  }

  /** Has this vehicle's reminders settled at the end. */
  touch(vehicleId: string): void {
    this.touched.add(vehicleId);
  }

  /** Stores the edit in place of `old`, or says why not and changes nothing. */
  async save(
    edit: Edit,
    old: GarageRecord | undefined,
  ): Promise<Problem | null> {
    const {tx, userId} = this;
    const {change} = edit;
    const problem = checkEdit(
      edit,
      await this.surroundings(change, old),
      this.moment.now,
    );
    if (problem) return problem;

    if (old) await withdrawOrphans(tx, userId, old, change);
    if (old?.kind === 'vehicle' && change.kind === 'removal') {
      // The vehicle's own removal tells phones about all of these.
      await tx
        .deleteFrom('garage_records')
        .where('user_id', '=', userId)
        .where('vehicle_id', '=', old.id)
        .execute();
    }
    this.version += 1;
    await storeRecord(tx, userId, change, this.version);

    const vehicleId = vehicleIdOf(change);
    for (const id of vehicleId ? [vehicleId] : await listVehicleIds(tx, userId))
      this.touch(id);
    return null;
  }

  /** Adds records that the caller has already checked, and returns the kind of each one that was new. */
  async addChecked(
    vehicleId: string,
    records: GarageRecord[],
  ): Promise<Change['kind'][]> {
    const added: Change['kind'][] = [];
    for (let start = 0; start < records.length; start += RECORDS_PER_INSERT) {
      const batch = records.slice(start, start + RECORDS_PER_INSERT);
      added.push(
        ...(await storeNewRecords(
          this.tx,
          this.userId,
          batch,
          this.version + 1,
        )),
      );
      this.version += batch.length;
    }
    this.touch(vehicleId);
    return added;
  }

  private async surroundings(
    change: Change,
    old: GarageRecord | undefined,
  ): Promise<Surroundings> {
    const {tx, userId} = this;
    const reading = readingOf(change.kind === 'removal' ? old : change);
    const months = reading
      ? await readLogAround(tx, userId, reading.vehicle_id, reading.logged_on)
      : [];
    let siblings = 0;
    if (!old && change.kind === 'vehicle')
      siblings = (await listVehicleIds(tx, userId)).length;
    if (!old && change.kind === 'interval')
      siblings = await countIntervals(tx, userId, change.vehicle_id);
    return {old, months, siblings};
  }
}
