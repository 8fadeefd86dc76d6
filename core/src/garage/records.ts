import type {Day} from '../calendar';

export const MAX_VEHICLES = 50;
export const MAX_INTERVALS_PER_VEHICLE = 100;
export const MAX_ODOMETER_MI = 9_999_999;

/** The time, and the zone whose calendar the driver lives by. */
export interface Moment {
  now: Date;
  timeZone: string;
}

interface Stamped<Kind extends string> {
  kind: Kind;
  id: string;
  /** When it was last edited. The later of two edits wins. */
  updated_at: string;
}

export interface VehicleRecord extends Stamped<'vehicle'> {
  make: string;
  model: string;
  year: number;
  nickname: string | null;
  created_at: string;
}

/**
 * What `logged_at` says: the odometer was read `at` that time, `by` that time
 * on its day, or (`day`) nothing, because only the day is known.
 */
export const TIMINGS = ['at', 'by', 'day'] as const;

export interface ReadingTime {
  logged_on: Day;
  logged_at: string;
  timing: (typeof TIMINGS)[number];
}

export interface Reading extends Stamped<'reading'>, ReadingTime {
  vehicle_id: string;
  /** The car's true mileage, which differs from the dial once that is replaced. */
  odometer_mi: number;
  /** A service's reading is derived from the service, and shares its id. */
  source: 'log' | 'import' | 'service';
  /** Set when the odometer was replaced at this mileage: what the new one showed. */
  new_dial_mi: number | null;
  note: string | null;
}

export interface IntervalRecord extends Stamped<'interval'> {
  vehicle_id: string;
  service_type: string;
  every_mi: number | null;
  every_months: number | null;
  /** Null follows the driver's preference. */
  warn_mi: number | null;
  est_cost_cents: number;
  /** As the driver typed them, or null if unknown. Services never overwrite them. */
  last_done_mi: number | null;
  last_done_on: Day | null;
  added_on: Day;
}

export interface ServiceRecord
  extends Stamped<'service'>, Omit<ReadingTime, 'logged_on'> {
  vehicle_id: string;
  interval_ids: string[];
  service_type: string;
  done_on: Day;
  /** True mileage. Only an imported service can lack it. */
  odometer_mi: number | null;
  cost_cents: number | null;
  note: string | null;
  shop: string | null;
  payment_id: string | null;
}

export interface Warnings {
  days_ahead: number;
  miles_ahead: number;
}

export interface PreferencesRecord extends Stamped<'preferences'>, Warnings {}

/** What a deleted record leaves behind. A vehicle is its own `vehicle_id`. */
export interface Removal extends Stamped<'removal'> {
  vehicle_id: string;
}

export type GarageRecord =
  VehicleRecord | Reading | IntervalRecord | ServiceRecord | PreferencesRecord;
export type Change = GarageRecord | Removal;

export interface Edit {
  /** Names the edit itself, so that the server applies it once. */
  id: string;
  change: Change;
  confirm_jump?: boolean;
}

export const DEFAULT_PREFERENCES: PreferencesRecord = {
  kind: 'preferences',
  id: '00000000-0000-0000-0000-000000000000',
  updated_at: '1970-01-01T00:00:00.000Z',
  days_ahead: 14,
  miles_ahead: 500,
};

/** One calendar month of readings, such as "2027-01", in order and never empty. */
export interface ReadingMonth {
  month: string;
  readings: Reading[];
}

/** Oldest first. Saving a reading replaces one month and shares the rest. */
export type ReadingLog = ReadingMonth[];

/** What the rules work on. A phone holds all of it; the server loads only the part that they will read. */
export interface VehicleData {
  record: VehicleRecord;
  intervals: IntervalRecord[];
  /** Oldest first. */
  services: ServiceRecord[];
  /** The readings at which the odometer was replaced, oldest first. */
  swaps: Reading[];
  months: ReadingLog;
}

export function vehicleIdOf(change: Change): string | null {
  if (change.kind === 'preferences') return null;
  return change.kind === 'vehicle' ? change.id : change.vehicle_id;
}

export function vehicleName({
  nickname,
  year,
  make,
  model,
}: Pick<VehicleRecord, 'nickname' | 'year' | 'make' | 'model'>): string {
  return nickname || `${year} ${make} ${model}`;
}

/** The reading that a record is, or counts as. */
export function readingOf(change: Change | undefined): Reading | undefined {
  if (change?.kind === 'reading') return change;
  if (change?.kind !== 'service' || change.odometer_mi === null)
    return undefined;
  return {
    kind: 'reading',
    id: change.id,
    updated_at: change.updated_at,
    vehicle_id: change.vehicle_id,
    odometer_mi: change.odometer_mi,
    logged_on: change.done_on,
    logged_at: change.logged_at,
    timing: change.timing,
    source: 'service',
    new_dial_mi: null,
    note: change.note,
  };
}
