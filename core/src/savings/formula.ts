import Fraction from 'fraction.js';

export interface Need {
  /** What is still to be saved for this cycle. */
  needed_cents: number;
  /** Contributions left before the due date. */
  months: number;
}

const shareOf = ({needed_cents, months}: Need): Fraction =>
  new Fraction(needed_cents, Math.max(1, months));

const totalShare = (needs: readonly Need[]): Fraction =>
  needs.reduce((total, need) => total.add(shareOf(need)), new Fraction(0));

const roundedUp = (cents: Fraction): number => cents.ceil().valueOf();

/** Added in exact fractions and rounded up once. Floats would turn 2,750 into 2,751. */
export function computedCents(needs: readonly Need[]): number {
  return roundedUp(totalShare(needs));
}

/**
 * Divides a contribution in proportion to the lines' shares, up to what each
 * needs. Odd cents go to the lines due soonest: a cent short there would raise
 * next month's amount, and ask the driver to agree to it.
 */
export function divideContribution<Line extends Need>(
  amountCents: number,
  lines: readonly Line[],
): {line: Line; cents: number}[] {
  const needy = lines.filter(line => line.needed_cents > 0);
  const total = totalShare(needy);
  let given = new Fraction(0);
  return needy
    .sort((a, b) => a.months - b.months)
    .map(line => {
      const part = shareOf(line).mul(amountCents).div(total);
      const before = roundedUp(given);
      given = given.add(part.gt(line.needed_cents) ? line.needed_cents : part);
      return {line, cents: roundedUp(given) - before};
    })
    .filter(({cents}) => cents > 0);
}
