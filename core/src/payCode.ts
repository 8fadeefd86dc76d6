import {HOUR_MS, MINUTE_MS, SECOND_MS} from './duration';

export const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const PAY_CODE_LENGTH = 16;
export const RECEIPT_NUMBER_LENGTH = 8;

export const PAY_CODE_LIFE_MS = 60 * SECOND_MS;
export const SCAN_HOLD_MS = 120 * SECOND_MS;
/** A shop could otherwise find a balance by trying amounts. */
export const REFUSALS_PER_CODE = 3;
export const REPEAT_PAYMENT_WARNING_MS = 10 * MINUTE_MS;
/** Disputes and shop refunds are open this long, and the money is held as long. */
export const REFUND_WINDOW_MS = 168 * HOUR_MS;

/** Undoes how a pay code or receipt number gets typed: case, spacing and look-alike letters. */
export function normalizeCode(typed: string): string {
  return typed
    .toUpperCase()
    .replace(/[\s\u2010-\u2015#-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

export function isPayCode(typed: string): boolean {
  const code = normalizeCode(typed);
  return (
    code.length === PAY_CODE_LENGTH &&
    [...code].every(character => CROCKFORD_ALPHABET.includes(character))
  );
}

export function inGroupsOfFour(code: string, separator = ' '): string {
  return code.replace(/(.{4})(?=.)/g, `$1${separator}`);
}
