import type {DateOrder} from '@vms/core/api/history';
import {addDays, dayInZone, type Day} from '@vms/core/calendar';
import {plainWords} from './words';

/** The day that a cell means under each order. An order that gives no real day is missing. */
export type DateReadings = Partial<Record<DateOrder, Day>>;

export interface Calendar {
  today: Day;
  timeZone: string;
}

const MAX_LENGTH = 60;
const FIRST_YEAR = 1900;
const SPREADSHEET_EPOCH = '1899-12-30';

const INSTANT =
  /^\d{4}-\d\d-\d\d[T ](\d\d:\d\d[\d:.]*) ?(Z|UTC|[+-]\d\d:?\d\d)$/i;
const TIME_OF_DAY =
  /(?:T|[\s,]+(?:at )?)\d{1,2}:\d\d[\d:.]*(?: ?[ap]\.?m\.?)?(?: ?[a-z]{1,4})?(?: ?[+-][\d:]{2,5})?/i;
const NUMERIC = /^(\d{1,4}) ?[-/. 年] ?(\d{1,2}) ?[-/. 月] ?(\d{1,4})[.日]?$/;

const MONTHS = new Map(
  ['es', 'pt', 'it', 'nl', 'de', 'fr', 'en-GB', 'en-US'].flatMap(locale =>
    (['long', 'short'] as const).flatMap(month => {
      const {format} = new Intl.DateTimeFormat(locale, {
        month,
        timeZone: 'UTC',
      });
      return Array.from({length: 12}, (_, index): [string, number] => [
        plainWords(format(Date.UTC(2000, index))),
        index + 1,
      ]);
    }),
  ),
);

function realDay(
  yearText: string,
  month: number,
  date: number,
  today: Day,
): Day | undefined {
  let year = Number(yearText);
  if (yearText.length === 2)
    year += 2000 + year > Number(today.slice(0, 4)) + 1 ? 1900 : 2000;
  const isReal =
    year >= FIRST_YEAR &&
    month >= 1 &&
    month <= 12 &&
    date >= 1 &&
    Date.UTC(year, month - 1, date) < Date.UTC(year, month, 1);
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  return isReal
    ? [year, twoDigits(month), twoDigits(date)].join('-')
    : undefined;
}

/** "8-Feb-02", "Friday, February 8th, 2002" or "2002 Feb 8". */
function dayWithMonthName(text: string, today: Day): Day | undefined {
  const parts: string[] = plainWords(text).match(/\d+|\p{L}+/gu) ?? [];
  const month = MONTHS.get(parts.findLast(part => MONTHS.has(part)) ?? '');
  const [first, second, third] = parts.filter(part => /\d/.test(part));
  if (!month || !first || !second || third) return undefined;
  const [year, date] = first.length === 4 ? [first, second] : [second, first];
  return realDay(year, month, Number(date), today);
}

/** 20240310, a spreadsheet's 45361, or Unix time in seconds or milliseconds. */
function dayFromNumber(
  text: string,
  {today, timeZone}: Calendar,
): Day | undefined {
  const [, year, month, date] = /^(\d{4})(\d\d)(\d\d)$/.exec(text) ?? [];
  if (year) return realDay(year, Number(month), Number(date), today);
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text))
    return addDays(SPREADSHEET_EPOCH, Number.parseInt(text));
  if (/^\d{10}(\d{3})?$/.test(text))
    return dayInZone(new Date(Number(text.padEnd(13, '0'))), timeZone);
  return undefined;
}

/** A time with a zone falls on the driver's day, unless it is a plain date written as midnight. */
function dayOfInstant(text: string, timeZone: string): Day | undefined {
  const time = INSTANT.exec(text)?.[1];
  if (!time || !/[1-9]/.test(time)) return undefined;
  const instant = new Date(text);
  return instant.getUTCFullYear() >= FIRST_YEAR
    ? dayInZone(instant, timeZone)
    : undefined;
}

export function readDate(cell: string, calendar: Calendar): DateReadings {
  if (cell.length > MAX_LENGTH) return {};
  const {today, timeZone} = calendar;
  const whole = cell.normalize('NFKC').replace(/^'/, '').replace(/[‐-―]/g, '-');
  const text = whole.replace(TIME_OF_DAY, '');
  const either = (day?: Day): DateReadings => ({
    month_first: day,
    day_first: day,
  });

  const [, first, second = '', third = ''] =
    NUMERIC.exec(
      text.replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+/i, ''),
    ) ?? [];
  if (!first)
    return either(
      dayFromNumber(text, calendar) ?? dayWithMonthName(text, today),
    );
  if (first.length === 4) {
    const written = realDay(first, Number(second), Number(third), today);
    return either(written && (dayOfInstant(whole, timeZone) ?? written));
  }
  return {
    month_first: realDay(third, Number(first), Number(second), today),
    day_first: realDay(third, Number(second), Number(first), today),
  };
}
