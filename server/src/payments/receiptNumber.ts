import {
  CROCKFORD_ALPHABET,
  inGroupsOfFour,
  normalizeCode,
  RECEIPT_NUMBER_LENGTH,
} from '@vms/core/payCode';

const RADIX = CROCKFORD_ALPHABET.length;
const HEX_DIGITS = 10;

/** "7K3M-9QXD": the last 40 bits of the payment's id. */
export function receiptNumberOf(paymentId: string): string {
  let bits = parseInt(paymentId.slice(-HEX_DIGITS), 16);
  let number = '';
  while (number.length < RECEIPT_NUMBER_LENGTH) {
    number = CROCKFORD_ALPHABET.charAt(bits % RADIX) + number;
    bits = Math.floor(bits / RADIX);
  }
  return inGroupsOfFour(number, '-');
}

/** The bits that a typed receipt number spells, or null when it is not one. */
export function receiptBits(typed: string): Buffer | null {
  const digits = [...normalizeCode(typed)].map(character =>
    CROCKFORD_ALPHABET.indexOf(character),
  );
  if (digits.length !== RECEIPT_NUMBER_LENGTH || digits.includes(-1))
    return null;
  const bits = digits.reduce((value, digit) => value * RADIX + digit, 0);
  return Buffer.from(bits.toString(16).padStart(HEX_DIGITS, '0'), 'hex');
}
