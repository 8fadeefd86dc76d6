import {addDays, addMonths, type Day} from '../calendar';

export const DEFAULT_CONTRIBUTION_DAY = 1;
export const LAST_CONTRIBUTION_DAY = 28;
export const RETRY_AFTER_DAYS = 3;

/** A calendar month, "2027-01". It sorts as text. */
export type Month = string;

export interface Schedule {
  contribution_day: number;
  /** Null while the plan is paused or not started. */
  next_on: Day | null;
  /** The latest month whose contribution has run. */
  last_month: Month | null;
}

/** The contributions still to come: a retry, the next one, then one a month. */
export interface ComingDates {
  retry_on: Day | null;
  next_on: Day;
  contribution_day: number;
}

export const monthOf = (day: Day): Month => day.slice(0, 7);

const dayIn = (month: Month, dayOfMonth: number): Day =>
  `${month}-${String(dayOfMonth).padStart(2, '0')}`;

const monthNumber = (day: Day): number =>
  Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));

/** Never in the past, and never in a month that has had its contribution. */
export function firstContributionOn(
  {contribution_day, last_month}: Omit<Schedule, 'next_on'>,
  today: Day,
): Day {
  let day = dayIn(monthOf(today), contribution_day);
  while (day < today || monthOf(day) <= (last_month ?? ''))
    day = addMonths(day, 1);
  return day;
}

/**
 * In the past when a day was missed, which is made up within its month only.
 * For a plan that is not running, it is the date if it started today.
 */
export function nextContributionOn(schedule: Schedule, today: Day): Day {
  const {next_on, contribution_day} = schedule;
  if (next_on === null) return firstContributionOn(schedule, today);
  return monthOf(next_on) < monthOf(today)
    ? dayIn(monthOf(today), contribution_day)
    : next_on;
}

/** If the new day has already passed, this month keeps its old date, so no month is skipped. */
export function nextAfterDayChange(
  schedule: Schedule,
  contribution_day: number,
  today: Day,
): Day {
  const moved = firstContributionOn({...schedule, contribution_day}, today);
  if (schedule.next_on === null) return moved;
  const owed = nextContributionOn(schedule, today);
  return monthOf(owed) < monthOf(moved) ? owed : moved;
}

/** Null when the next month's contribution comes first and takes the retry's place. */
export function retryOn(failedOn: Day, nextOn: Day): Day | null {
  const day = addDays(failedOn, RETRY_AFTER_DAYS);
  return day < nextOn ? day : null;
}

export function contributionsBefore(
  dueOn: Day,
  {retry_on, next_on, contribution_day}: ComingDates,
): number {
  const named = [retry_on, next_on].filter(day => day !== null && day < dueOn);
  const laterMonths = monthNumber(dueOn) - monthNumber(next_on);
  const lastIsInTime = dayIn(monthOf(dueOn), contribution_day) < dueOn;
  return named.length + Math.max(0, laterMonths - (lastIsInTime ? 0 : 1));
}
