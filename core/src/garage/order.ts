import type {Reading, ServiceRecord} from './records';

/** By code unit, so that every phone and the database agree. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : Number(a > b);
}

/** An odometer only rises, so within a day the miles give the order. */
export function compareReadings(a: Reading, b: Reading): number {
  return (
    compareText(a.logged_on, b.logged_on) ||
    a.odometer_mi - b.odometer_mi ||
    compareText(a.id, b.id)
  );
}

export function compareServices(a: ServiceRecord, b: ServiceRecord): number {
  return (
    compareText(a.done_on, b.done_on) ||
    (a.odometer_mi ?? -1) - (b.odometer_mi ?? -1) ||
    compareText(a.id, b.id)
  );
}
