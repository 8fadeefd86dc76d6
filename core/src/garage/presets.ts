import type {IntervalRecord} from './records';

export type Preset = Pick<
  IntervalRecord,
  'service_type' | 'every_mi' | 'every_months' | 'est_cost_cents'
>;

const TABLE: [
  string,
  miles: number | null,
  months: number | null,
  cents: number,
][] = [
  ['Oil and filter', 5_000, 6, 9_000],
  ['Tire rotation', 5_000, null, 4_000],
  ['Engine air filter', 30_000, null, 7_000],
  ['Cabin air filter', 15_000, 12, 7_500],
  ['Wiper blades (pair)', null, 12, 4_000],
  ['Brake pads (one axle)', 40_000, null, 25_000],
  ['Brake fluid', 30_000, 24, 13_000],
  ['Coolant', 60_000, 60, 20_000],
  ['Transmission fluid', 60_000, null, 27_500],
  ['Spark plugs', 100_000, null, 25_000],
  ['Battery', null, 48, 20_000],
  ['Four tires', 55_000, 72, 80_000],
  ['Alignment', null, 24, 13_000],
];

/**
 * Rough figures for a US petrol car, to be checked against the owner's manual.
 * Registration is left out: it falls on a fixed date, and a cycle counts from the day the job was done.
 */
export const PRESETS: readonly Preset[] = TABLE.map(
  ([service_type, every_mi, every_months, est_cost_cents]) => ({
    service_type,
    every_mi,
    every_months,
    est_cost_cents,
  }),
);
