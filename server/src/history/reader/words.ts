const MAX_QUOTED = 40;
/** Text that a spreadsheet would run, or that looks like such text already guarded. */
const FORMULA = /^'*[-=+@－＝＋＠]/;

export const grouped = new Intl.NumberFormat('en-US').format;

/** "Odômetro_Total (km)" is "odometro total km": the form in which names are compared. */
export function plainWords(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Cuts between characters, never through one. */
export function shortened(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const kept = text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '');
  return `${kept.trimEnd()}…`;
}

/** A cell as a message shows it. */
export function quoted(cell: string): string {
  return `“${shortened(cell.replace(/\s+/g, ' '), MAX_QUOTED)}”`;
}

/** An apostrophe makes a spreadsheet show the text. `storedText` takes it off again. */
export function guardFormula(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

/** A cell as it is stored: printable, and without the apostrophe that guards a formula. */
export function storedText(cell: string, maxLength: number): string {
  const printable = cell
    .normalize('NFC')
    // eslint-disable-next-line no-control-regex
    .replace(/\x1b\[[\d;]{0,20}m|(?![\t\n])[\p{Cc}\p{Cs}]/gu, '')
    .replace(/\u00a0/g, ' ')
    .trim();
  const isGuarded = printable.startsWith("'") && FORMULA.test(printable);
  return shortened(isGuarded ? printable.slice(1) : printable, maxLength);
}
