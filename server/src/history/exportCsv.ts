import {compareText} from '@vms/core/garage/order';
import {centsToDecimal} from '@vms/core/money';
import {stringify} from 'csv-stringify/sync';
import type {VehicleHistory} from '../garage/history';
import {inTurns} from './inTurns';
import type {Entry} from './reader/entries';
import {guardFormula} from './reader/words';

const HEADER = [
  'Date',
  'Type',
  'Odometer (mi)',
  'Service',
  'Cost',
  'Shop',
  'Note',
  'New dial (mi)',
];
/** Without it, Excel does not take the file for UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

type HeldEntry = Pick<
  Entry,
  'day' | 'miles' | 'note' | 'work' | 'newDialMiles'
>;

/** A vehicle's readings and services, in the form that a file's rows are read into. */
export function entriesOf({readings, services}: VehicleHistory): HeldEntry[] {
  return [
    ...readings
      .filter(({source}) => source !== 'service')
      .map(({logged_on, odometer_mi, note, new_dial_mi}) => ({
        day: logged_on,
        miles: odometer_mi,
        note,
        work: null,
        newDialMiles: new_dial_mi,
      })),
    ...services.map(
      ({done_on, odometer_mi, note, service_type, cost_cents, shop}) => ({
        day: done_on,
        miles: odometer_mi,
        note,
        work: {service_type, cost_cents, shop},
        newDialMiles: null,
      }),
    ),
  ];
}

function lineOf({day, miles, note, work, newDialMiles}: HeldEntry): string {
  const cells = [
    day,
    work ? 'Service' : 'Reading',
    miles,
    guardFormula(work?.service_type ?? ''),
    work?.cost_cents == null ? '' : centsToDecimal(work.cost_cents),
    guardFormula(work?.shop ?? ''),
    guardFormula(note ?? ''),
    newDialMiles,
  ];
  // A spreadsheet may split at semicolons and tabs too.
  return stringify([cells], {quoted_match: /[;\t\n\r]/, eof: false});
}

/** Oldest first, in true miles. Ties go by their text, so the same history gives the same bytes. */
export async function exportCsv(history: VehicleHistory): Promise<string> {
  const rows = await inTurns(entriesOf(history), entry => ({
    entry,
    line: lineOf(entry),
  }));
  rows.sort(
    (a, b) =>
      compareText(a.entry.day, b.entry.day) ||
      (a.entry.miles ?? -1) - (b.entry.miles ?? -1) ||
      compareText(a.line, b.line),
  );
  const lines = [HEADER.join(','), ...rows.map(({line}) => line)];
  return `${BYTE_ORDER_MARK}${lines.join('\r\n')}\r\n`;
}
