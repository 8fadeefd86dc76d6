export const MAX_CHARGE_CENTS = 50_000;
export const MIN_TOPUP_CENTS = 100;
export const MAX_TOPUP_CENTS = 200_000;

export type MoneyProblem = 'empty' | 'negative' | 'decimals' | 'unreadable';
export type TypedMoney = {cents: number} | {problem: MoneyProblem};

// A comma before three digits groups thousands; before one or two it is a decimal mark.
const SPELLINGS = [
  /^(\d{0,12})(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:,\d{3}){1,3})(?:\.(\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?: \d{3}){1,3})(?:[.,](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3}){1,3}),(\d{1,2})$/,
];

/** Reads dollars as people type them. The digits never pass through a float. */
export function parseMoney(typed: string): TypedMoney {
  const text = typed
    .normalize('NFKC')
    .trim()
    .replace(/^\$\s*|\s*\$$/, '');
  if (text === '') return {problem: 'empty'};
  if (/^[-−(]/.test(text)) return {problem: 'negative'};
  if (!/\d/.test(text)) return {problem: 'unreadable'};

  for (const spelling of SPELLINGS) {
    const parts = spelling.exec(text);
    if (!parts) continue;
    const [, whole = '', fraction = ''] = parts;
    return {cents: Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'))};
  }
  return {problem: /^[\d,]*[.,]\d{3,}$/.test(text) ? 'decimals' : 'unreadable'};
}

/** 123450 is "1234.50": the form for input fields and spreadsheets. */
export function centsToDecimal(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** 123450 is "$1,234.50". */
export function formatMoney(cents: number): string {
  const grouped = centsToDecimal(Math.abs(cents)).replace(
    /\B(?=(\d{3})+\.)/g,
    ',',
  );
  return `${cents < 0 ? '-' : ''}$${grouped}`;
}

export function sumCents(amounts: readonly number[]): number {
  return amounts.reduce((total, cents) => total + cents, 0);
}
