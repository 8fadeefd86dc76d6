import holidays from '@18f/us-federal-holidays';
import {addDays, type Day} from '@vms/core/calendar';

/** The ACH network keeps Eastern time. */
export const BANK_ZONE = 'America/New_York';

const WEEKEND = [0, 6];

const bankClock = new Intl.DateTimeFormat('en-US', {
  timeZone: BANK_ZONE,
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

/** HHMM. */
export function bankTime(instant: Date): string {
  return bankClock.format(instant).replace(':', '');
}

function isBankingDay(day: Day): boolean {
  const date = new Date(day);
  // The Federal Reserve stays open on the Friday before a Saturday holiday.
  const isHoliday = holidays.isAHoliday(date, {
    utc: true,
    shiftSaturdayHolidays: false,
  });
  return !isHoliday && !WEEKEND.includes(date.getUTCDay());
}

export function nextBankingDay(after: Day): Day {
  const day = addDays(after, 1);
  return isBankingDay(day) ? day : nextBankingDay(day);
}
