import moment from 'moment';

/** 15 is "15th". */
export const ordinalDay = (dayOfMonth: number): string =>
  moment.localeData().ordinal(dayOfMonth);
