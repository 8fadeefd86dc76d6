import {
  DATE_ORDERS,
  type DateOrder,
  type ImportQuestion,
} from '@vms/core/api/history';
import type {Day} from '@vms/core/calendar';
import {dayText} from '@vms/core/garage/wording';
import {countOutOfOrder} from '../ordering';
import type {Calendar} from './dates';
import type {ParsedRow} from './parseRow';
import {cellOf} from './sheet';
import {quoted} from './words';

interface LocaleZones {
  timeZones?: string[];
  getTimeZones?(): string[];
}

// Node 20 has the property, and later versions the method. UTC is an account with no zone.
const usEnglish = new Intl.Locale('en-US') as LocaleZones;
const MONTH_FIRST_ZONES = new Set([
  ...(usEnglish.getTimeZones?.() ?? usEnglish.timeZones ?? []),
  'UTC',
]);

/** A few dates written the other way round are slips, not a second opinion. */
const CLEAR_MAJORITY = 4;

export function isAmbiguousDate({dates}: ParsedRow): boolean {
  const {month_first, day_first} = dates;
  return Boolean(month_first && day_first && month_first !== day_first);
}

/** The order shown by dates such as 25/12/2024, which can be read only one way. */
export function provenOrder(rows: ParsedRow[]): DateOrder | undefined {
  const monthFirst = rows.filter(
    ({dates}) => dates.month_first && !dates.day_first,
  ).length;
  const dayFirst = rows.filter(
    ({dates}) => dates.day_first && !dates.month_first,
  ).length;
  if (monthFirst > CLEAR_MAJORITY * dayFirst) return 'month_first';
  return dayFirst > CLEAR_MAJORITY * monthFirst ? 'day_first' : undefined;
}

function misfits(rows: ParsedRow[], order: DateOrder, today: Day): number {
  const points = rows.flatMap(({dates, odometer}) => {
    const day = dates[order];
    return day && day <= today && odometer ? [{day, miles: odometer}] : [];
  });
  return rows.length - points.length + countOutOfOrder(points);
}

/** A US driver's dates are month first, unless anything in the file points elsewhere. */
export function isPlainlyAmerican(
  rows: ParsedRow[],
  {today, timeZone}: Calendar,
): boolean {
  const pointsElsewhere = ({row, dates, unit}: ParsedRow): boolean =>
    (unit ?? row.table.hintedUnit) === 'km' ||
    row.table.isFromAbroad ||
    /^\d+\./.test(cellOf(row, 'date')) ||
    Boolean(dates.day_first && !dates.month_first);
  return (
    MONTH_FIRST_ZONES.has(timeZone) &&
    !rows.some(pointsElsewhere) &&
    misfits(rows, 'month_first', today) <= misfits(rows, 'day_first', today)
  );
}

export function dateOrderQuestion({row, dates}: ParsedRow): ImportQuestion {
  return {
    field: 'date_order',
    message: `The date ${quoted(cellOf(row, 'date'))} on line ${row.line} can be read two ways. Does the month or the day come first?`,
    choices: DATE_ORDERS.map(value => ({
      value,
      example: dayText(dates[value] ?? ''),
    })),
  };
}
