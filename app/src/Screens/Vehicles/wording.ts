import {daysBetween, type Day} from '@vms/core/calendar';
import type {IntervalStatus} from '@vms/core/garage/due';
import type {LikelyRange} from '@vms/core/garage/likelyRange';
import type {Preset} from '@vms/core/garage/presets';
import {milesText} from '@vms/core/garage/wording';
import moment from 'moment';
import type {IconName} from '../../Components/Icon';
import type {Tone} from '../../constant/theme';
import {t} from '../../i18n';
import {formatDay} from '../../lib/dates';

/** Beyond this, a count of days says less than months or a date. */
const COUNTABLE_DAYS = 60;
const DAYS_PER_MONTH = 30.44;

export const joinFacts = (
  ...facts: (string | false | null | undefined)[]
): string => facts.filter(Boolean).join(' · ');

/** For a number field: blank when there is no value. */
export const asTyped = (value: number | null | undefined): string =>
  String(value ?? '');

/** "today", "3 days ago" or "on Jan 6, 2026". */
export function whenText(day: Day, today: Day): string {
  const count = daysBetween(day, today);
  if (count <= 0) return t('garage.today');
  return count <= COUNTABLE_DAYS
    ? t('garage.days_ago', {count})
    : t('garage.on_day', {day: formatDay(day)});
}

function spanText(days: number): string {
  return days <= COUNTABLE_DAYS
    ? t('garage.days', {count: days})
    : t('garage.months', {count: Math.round(days / DAYS_PER_MONTH)});
}

function leftText(left: number, amount: (size: number) => string): string {
  if (left === 0) return t('intervals.due_now');
  return t(left > 0 ? 'intervals.left' : 'intervals.over', {
    amount: amount(Math.abs(left)),
  });
}

export const milesLeftText = (miles: number): string =>
  leftText(miles, milesText);
export const daysLeftText = (days: number): string => leftText(days, spanText);

/** What is left of the limit that has been reached, or will be first. */
export function nearestLimitText(status: IntervalStatus): string {
  const {due_reason, due_on, estimated_due_on, days_left, miles_left} = status;
  const isByDate = due_reason
    ? due_reason === 'date'
    : due_on === estimated_due_on;
  return isByDate && days_left !== null
    ? daysLeftText(days_left)
    : milesLeftText(miles_left ?? 0);
}

/** When it should fall due. A service that is already due has no forecast. */
export function forecastText(
  status: IntervalStatus,
  today: Day,
): string | null {
  const {is_due, estimated_due_on: day, due_on} = status;
  if (is_due) return null;
  if (!day) return t('intervals.parked');
  if (day === due_on) return t('intervals.due_on', {day: formatDay(day)});
  return day > today
    ? t('intervals.around', {day: formatDay(day)})
    : t('intervals.maybe_due');
}

export function rangeText({earliest, latest}: LikelyRange): string {
  const isOneYear = moment(earliest).isSame(latest, 'year');
  return t('intervals.likely', {
    from: isOneYear ? moment(earliest).format('MMM D') : formatDay(earliest),
    to: formatDay(latest),
  });
}

export function everyText({every_mi, every_months}: Preset): string {
  const miles = every_mi && milesText(every_mi);
  const months = every_months && t('garage.months', {count: every_months});
  return miles && months
    ? t('intervals.every_either', {miles, months})
    : t('intervals.every', {amount: miles || months});
}

export function stateLook(status: IntervalStatus): {label: string; tone: Tone} {
  if (status.state === 'ok') {
    return status.is_last_done_known
      ? {label: t('intervals.ok'), tone: 'success'}
      : {label: t('intervals.estimate'), tone: 'neutral'};
  }
  if (status.state === 'near')
    return {label: t('intervals.near'), tone: 'warning'};
  const isPast = Math.min(status.miles_left ?? 0, status.days_left ?? 0) < 0;
  return {
    label: t(isPast ? 'intervals.overdue' : 'intervals.due'),
    tone: 'danger',
  };
}

const ICONS: [RegExp, IconName][] = [
  [/\boil|fluid/i, 'water-outline'],
  [/rotat/i, 'sync-outline'],
  [/t[iy]re|brake|wheel/i, 'disc-outline'],
  [/filter/i, 'funnel-outline'],
  [/wiper/i, 'rainy-outline'],
  [/coolant/i, 'thermometer-outline'],
  [/spark/i, 'flash-outline'],
  [/battery/i, 'battery-half-outline'],
];

export function serviceIcon(serviceType: string): IconName {
  return (
    ICONS.find(([name]) => name.test(serviceType))?.[1] ?? 'construct-outline'
  );
}
