import {
  MAX_COST_CENTS,
  MAX_NOTE_LENGTH,
  MAX_SERVICE_NAME_LENGTH,
  MAX_SHOP_LENGTH,
} from '@vms/core/api/garageInput';
import type {LineNote} from '@vms/core/api/history';
import type {Day} from '@vms/core/calendar';
import {MAX_ODOMETER_MI} from '@vms/core/garage/records';
import {dayText, milesText} from '@vms/core/garage/wording';
import {formatMoney} from '@vms/core/money';
import type {ParsedRow} from './parseRow';
import {serviceNameOf, UNNAMED_SERVICE} from './serviceNames';
import {toMiles, type Settled} from './settle';
import {cellOf, isOwnExport, type Sheet} from './sheet';
import {quoted, storedText} from './words';

export interface Work {
  service_type: string;
  cost_cents: number | null;
  shop: string | null;
}

/** A reading or a service, as a row gives it. Only a service can lack miles. */
export interface Entry {
  line: number;
  day: Day;
  miles: number | null;
  note: string | null;
  work: Work | null;
  newDialMiles: number | null;
  isFromOwnExport: boolean;
  /** What deserves a look, if the entry is imported. */
  doubt?: string;
}

const SAYS_NOTHING = /^(|-+|n\/?a|null|none|\?+)$/i;
const IS_SET = /^(1|true|yes)\b/i;

function readCost({row, costCents, isCostGuessed}: ParsedRow): {
  cents: number | null;
  doubt?: string;
} {
  const cell = cellOf(row, 'cost');
  if (costCents === undefined || costCents > MAX_COST_CENTS) {
    const doubt = `The cost ${quoted(cell)} is not a usable amount, so it is left out.`;
    return SAYS_NOTHING.test(cell) ? {cents: null} : {cents: null, doubt};
  }
  return isCostGuessed
    ? {
        cents: costCents,
        doubt: `The cost ${quoted(cell)} is read as ${formatMoney(costCents)}.`,
      }
    : {cents: costCents};
}

function readMiles(
  parsed: ParsedRow,
  settled: Settled,
): {miles: number | null; lack?: string} {
  const {row, odometer} = parsed;
  const cell = cellOf(row, 'odometer');
  if (SAYS_NOTHING.test(cell)) return {miles: null};
  if (odometer === undefined)
    return {
      miles: null,
      lack: `The odometer ${quoted(cell)} is not a plain number.`,
    };
  // Trackers write 0 where nothing was entered.
  if (odometer === 0 && !isOwnExport(row)) return {miles: null};
  const miles = toMiles(odometer, settled.unitOf(parsed));
  return miles > MAX_ODOMETER_MI
    ? {
        miles: null,
        lack: `The odometer ${quoted(cell)} is above ${milesText(MAX_ODOMETER_MI)}.`,
      }
    : {miles};
}

/** The entry in a row, or the reason that it holds none. */
export function entryIn(
  parsed: ParsedRow,
  sheet: Sheet,
  settled: Settled,
  today: Day,
): Entry | LineNote {
  const {row, dates, odometer, car} = parsed;
  const skip = (reason: string): LineNote => ({line: row.line, reason});

  if (IS_SET.test(cellOf(row, 'template')))
    return skip('It is a template, not something that happened.');
  const dateCell = cellOf(row, 'date');
  const day = dates[settled.order] ?? dates.month_first ?? dates.day_first;
  if (!day)
    return skip(
      dateCell ? `${quoted(dateCell)} is not a date.` : 'It has no date.',
    );
  if (day > today) return skip(`Its date, ${dayText(day)}, is in the future.`);
  if (settled.hasSeveralCars && !car)
    return skip('It does not say which car it is for.');

  const {miles, lack} = readMiles(parsed, settled);
  const name = IS_SET.test(cellOf(row, 'income'))
    ? undefined
    : serviceNameOf(row, sheet);
  if (miles === null && !name)
    return skip(
      lack ??
        (odometer === 0
          ? 'An odometer of 0 is no reading.'
          : 'It has no odometer reading.'),
    );

  const cost = name ? readCost(parsed) : undefined;
  const newDial = /^\d{1,7}$/.exec(cellOf(row, 'newDial'));
  return {
    line: row.line,
    day,
    miles,
    note: storedText(cellOf(row, 'note'), MAX_NOTE_LENGTH) || null,
    work: name
      ? {
          service_type:
            storedText(name, MAX_SERVICE_NAME_LENGTH) || UNNAMED_SERVICE,
          cost_cents: cost?.cents ?? null,
          shop: storedText(cellOf(row, 'shop'), MAX_SHOP_LENGTH) || null,
        }
      : null,
    newDialMiles: newDial && !name ? Number(newDial[0]) : null,
    isFromOwnExport: isOwnExport(row),
    doubt: lack ? `${lack} The service is kept without it.` : cost?.doubt,
  };
}
