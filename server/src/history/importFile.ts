import {MAX_INTERVALS_PER_SERVICE} from '@vms/core/api/garageInput';
import type {
  ImportedRow,
  ImportQuery,
  ImportResult,
} from '@vms/core/api/history';
import {dayInZone} from '@vms/core/calendar';
import {cycleKey, cycleStart} from '@vms/core/garage/lastDone';
import {compareServices} from '@vms/core/garage/order';
import type {ServiceRecord} from '@vms/core/garage/records';
import type {Db} from '../database/tables';
import {
  addImported,
  readHistory,
  type Imported,
  type VehicleHistory,
} from '../garage/history';
import type {Driver} from '../garage/records';
import {lockGarage} from '../garage/writer';
import type {Services} from '../services';
import {inTurns} from './inTurns';
import {intervalFinder} from './namedIntervals';
import type {NewEntry} from './newEntries';
import {planImport, type ImportPlan} from './plan';
import {readHistoryFile, type HistoryFile} from './reader';

const SAMPLE_AT_EACH_END = 3;

async function recordsOf({
  history,
  added,
  removeIds,
}: ImportPlan): Promise<Imported> {
  const intervalsNamedBy = intervalFinder(history.intervals);
  const records: Imported = {readings: [], services: [], removeIds};
  await inTurns(added, ({id, day, miles, note, work, newDialMiles}) => {
    if (work) {
      const interval_ids = intervalsNamedBy(work.service_type)
        .slice(0, MAX_INTERVALS_PER_SERVICE)
        .map(interval => interval.id);
      records.services.push({
        id,
        done_on: day,
        odometer_mi: miles,
        note,
        interval_ids,
        ...work,
      });
    } else if (miles !== null) {
      records.readings.push({
        id,
        logged_on: day,
        odometer_mi: miles,
        note,
        new_dial_mi: newDialMiles,
      });
    }
  });
  return records;
}

/** The intervals whose current cycle will start at an imported service. */
function restartedIntervals(
  {intervals, services}: VehicleHistory,
  imported: Imported,
): string[] {
  const linked = imported.services.filter(
    ({interval_ids}) => interval_ids?.length,
  ) as ServiceRecord[];
  return intervals
    .filter(interval => {
      const newest = linked.findLast(({interval_ids}) =>
        interval_ids.includes(interval.id),
      );
      if (!newest) return false;
      const {cycle_key} = cycleStart(
        interval,
        [...services, newest].sort(compareServices),
      );
      return cycle_key === cycleKey(interval.id, newest.id);
    })
    .map(({service_type}) => service_type)
    .sort();
}

function sampleOf(added: NewEntry[]): ImportedRow[] {
  return added
    .filter(
      (_, index) =>
        index < SAMPLE_AT_EACH_END ||
        index >= added.length - SAMPLE_AT_EACH_END,
    )
    .map(({line, day, miles, work}) => ({
      line,
      day,
      odometer_mi: miles,
      service_type: work?.service_type ?? null,
      cost_cents: work?.cost_cents ?? null,
    }));
}

function resultOf(
  file: HistoryFile,
  plan: ImportPlan,
  records: Imported,
): ImportResult {
  return {
    readings_added: records.readings.length,
    services_added: records.services.length,
    already_there: plan.alreadyThere,
    skipped: plan.skipped,
    skipped_count: plan.skippedCount,
    warnings: plan.warnings,
    sample: sampleOf(plan.added),
    odometer_mi: plan.odometerMiles,
    intervals_updated: restartedIntervals(plan.history, records),
    unit: file.unit === 'm' ? null : file.unit,
    date_order: file.dateOrder,
    car: file.car,
  };
}

/** Adds all that the file holds for the vehicle in one transaction, or with `dry_run` says what it would add. */
export async function importFile(
  {db, clock}: Services,
  driver: Driver,
  vehicleId: string,
  bytes: Uint8Array,
  {dry_run, ...answers}: ImportQuery,
): Promise<ImportResult> {
  const now = clock.now();
  const timeZone = driver.time_zone;
  // Outside a transaction the lock is let go at once, and only tells the version.
  const versionSeen = await lockGarage(db, driver.id);
  const history = await readHistory(db, driver.id, vehicleId);
  const file = await readHistoryFile(bytes, answers, {
    today: dayInZone(now, timeZone),
    timeZone,
  });

  async function prepare(source: Db, against: VehicleHistory) {
    const plan = await planImport(source, driver.id, against, file);
    const records = await recordsOf(plan);
    return {records, result: resultOf(file, plan, records)};
  }

  // The thinking is done before the transaction, which on the embedded database holds up everyone.
  const prepared = await prepare(db, history);
  if (dry_run || prepared.result.sample.length === 0) return prepared.result;

  return db.transaction().execute(async tx => {
    const isCurrent = (await lockGarage(tx, driver.id)) === versionSeen;
    const {records, result} = isCurrent
      ? prepared
      : await prepare(tx, await readHistory(tx, driver.id, vehicleId));
    return {
      ...result,
      ...(await addImported(tx, driver, now, vehicleId, records)),
    };
  });
}
