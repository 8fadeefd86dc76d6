import type {Day} from '@vms/core/calendar';
import moment from 'moment';
import {t} from '../i18n';

/** "Jan 6, 2027", for a calendar day or for an instant in the phone's zone. */
export function formatDay(day: Day): string {
  return moment(day).format('ll');
}

/** "Today, 2:05 PM" or "Jan 6, 2:05 PM", in the phone's zone. Other years are named. */
export function formatWhen(instant: string, now: Date = new Date()): string {
  const then = moment(instant);
  const time = then.format('LT');
  if (then.isSame(now, 'day')) return t('common.today_at', {time});
  if (then.isSame(moment(now).subtract(1, 'day'), 'day'))
    return t('common.yesterday_at', {time});
  return then.format(then.isSame(now, 'year') ? 'MMM D, LT' : 'll, LT');
}

export function phoneTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
