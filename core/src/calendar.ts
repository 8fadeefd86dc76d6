import moment from 'moment';
import {DAY_MS, MINUTE_MS} from './duration';

/** A calendar day, "2027-01-06". It is the same day in every zone and sorts as text. */
export type Day = string;

const DAY_FORMAT = 'YYYY-MM-DD';
const WIDEST_OFFSET_MINUTES = 16 * 60;
const dayFormatters = new Map<string, Intl.DateTimeFormat>();

export function isDay(text: string): boolean {
  return moment.utc(text, DAY_FORMAT, true).isValid();
}

export function dayInZone(instant: Date, timeZone: string): Day {
  let formatter = dayFormatters.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
    dayFormatters.set(timeZone, formatter);
  }
  const [month, day, year] = formatter.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function addDays(day: Day, days: number): Day {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

/** Clamps to the month's end: 31 August plus six months is the last of February. */
export function addMonths(day: Day, months: number): Day {
  return moment.utc(day).add(months, 'months').format(DAY_FORMAT);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/**
 * The first minute that `dayInZone` puts on this day. Asking the database
 * instead would mix two lists of zone names and rules.
 */
export function startOfDay(day: Day, timeZone: string): Date {
  const atMinute = (minute: number): Date =>
    new Date(Date.parse(day) + minute * MINUTE_MS);
  let [before, within] = [-WIDEST_OFFSET_MINUTES, WIDEST_OFFSET_MINUTES];
  while (within - before > 1) {
    const middle = Math.floor((before + within) / 2);
    if (dayInZone(atMinute(middle), timeZone) < day) before = middle;
    else within = middle;
  }
  return atMinute(within);
}
