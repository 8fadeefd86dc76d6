import {phoneTimeZone} from '../lib/dates';
import {useUser} from './useUser';

interface PaymentTimes {
  /** "2:05 PM" */
  time(instant: string): string;
  /** "Jan 6, 2027" */
  date(instant: string): string;
  dateAndTime(instant: string): string;
}

const byZone = new Map<string, PaymentTimes>();

function timesIn(timeZone: string): PaymentTimes {
  const formatter = (
    parts: Intl.DateTimeFormatOptions,
  ): PaymentTimes['time'] => {
    const format = new Intl.DateTimeFormat('en-US', {timeZone, ...parts});
    return instant => format.format(new Date(instant));
  };
  const time = formatter({hour: 'numeric', minute: '2-digit'});
  const date = formatter({year: 'numeric', month: 'short', day: 'numeric'});
  return {
    time,
    date,
    dateAndTime: instant => `${date(instant)}, ${time(instant)}`,
  };
}

/** A shop's days follow its own time zone wherever the phone is. A driver's follow the phone. */
export function usePaymentTimes(): PaymentTimes {
  const {role, time_zone} = useUser();
  const zone = role === 'vendor' ? time_zone : phoneTimeZone();
  const times = byZone.get(zone) ?? timesIn(zone);
  byZone.set(zone, times);
  return times;
}
