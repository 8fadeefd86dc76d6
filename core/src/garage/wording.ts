import moment from 'moment';
import type {Day} from '../calendar';

/** 30000 is "30,000 mi". */
export function milesText(miles: number): string {
  return `${String(miles).replace(/\B(?=(\d{3})+$)/g, ',')} mi`;
}

/** "2027-01-06" is "Jan 6, 2027". */
export function dayText(day: Day): string {
  return moment.utc(day).format('MMM D, YYYY');
}
