export type DecimalMark = '.' | ',';

/** A number as written, such as "1.234,5", without its currency or unit. */
export interface Figure {
  digits: string;
  /** What follows it, such as "km". */
  suffix: string;
  /** The decimal mark that this spelling proves the file to use. */
  proves?: DecimalMark;
  /** "1.234" and "1,234" are a thousand or so in one country and one or so in another. */
  isAmbiguous: boolean;
}

const MAX_LENGTH = 40;
const WRITTEN =
  /^(?:[a-z]{0,2}\p{Sc}|usd|eur|gbp|cad|aud|chf|kr\.?)? ?([.,]?\d(?:[\d.,' ]*\d)?(?:e[+-]?\d\d?)?)\.? ?(\p{Sc}|usd|eur|gbp|cad|aud|chf|kr|kms?|kilomet\w+|mi|miles?)?\.?$/iu;
const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;

const spelling = (mark: string, group: string): RegExp =>
  new RegExp(
    `^(\\d*|[1-9]\\d{0,2}([${group}' ]\\d{2,3})*[${group}' ]\\d{3})([${mark}]\\d+)?(e.+)?$`,
    'i',
  );
const SPELLINGS = {'.': spelling('.', ','), ',': spelling(',', '.')};

export function readFigure(cell: string): Figure | undefined {
  if (cell.length > MAX_LENGTH) return undefined;
  const tidy = cell.normalize('NFKC').replace(/’/g, "'").replace(/^'/, '');
  const [, digits, suffix = ''] = WRITTEN.exec(tidy) ?? [];
  if (!digits) return undefined;

  const withPoint = SPELLINGS['.'].test(digits);
  const withComma = SPELLINGS[','].test(digits);
  if (withPoint === withComma) {
    return withPoint
      ? {digits, suffix, isAmbiguous: AMBIGUOUS.test(digits)}
      : undefined;
  }
  return {digits, suffix, proves: withPoint ? '.' : ',', isAmbiguous: false};
}

/** The mark that most of these figures prove, if any does. */
export function provenMark(
  figures: (Figure | undefined)[],
): DecimalMark | undefined {
  let lead = 0;
  for (const figure of figures)
    if (figure?.proves) lead += figure.proves === '.' ? 1 : -1;
  if (lead === 0) return undefined;
  return lead > 0 ? '.' : ',';
}

/** The mark under which an ambiguous figure is in the thousands. */
export function markIfGrouped({digits}: Figure): DecimalMark {
  return digits.includes('.') ? ',' : '.';
}

/** The figure times ten to `power`. Shifting the text keeps 45.005 dollars at 4,500.5 cents. */
export function valueOf(figure: Figure, mark: DecimalMark, power = 0): number {
  const grouping = (figure.proves ?? mark) === '.' ? /[,' ]/g : /[.' ]/g;
  const [mantissa, exponent = 0] = figure.digits
    .replace(grouping, '')
    .replace(',', '.')
    .split(/e/i);
  return Number(`${mantissa}e${Number(exponent) + power}`);
}
