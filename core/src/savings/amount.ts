export const MIN_OVERRIDE_CENTS = 500;

/** What the driver has agreed to. */
export interface AgreedAmount {
  /** Null until the driver confirms an amount. */
  monthly_cents: number | null;
  is_override: boolean;
}

export type AmountProblem = 'too_small' | 'out_of_date';

/** A computed amount falls by itself, but never rises above what was agreed. */
export function chargeCents(
  {monthly_cents, is_override}: AgreedAmount,
  computedCents: number,
): number {
  if (monthly_cents === null) return computedCents;
  return is_override ? monthly_cents : Math.min(monthly_cents, computedCents);
}

export function isRiseWaiting(
  {monthly_cents, is_override}: AgreedAmount,
  computedCents: number,
): boolean {
  return (
    monthly_cents !== null && !is_override && computedCents > monthly_cents
  );
}

/**
 * Reads an amount that the driver sent. Unless they say which it is, one of the
 * `computed` figures confirms the plan's own amount, and any other overrides it.
 */
export function agreeTo(
  current: AgreedAmount,
  sent: {monthly_cents: number; is_override?: boolean},
  computed: readonly number[],
): AgreedAmount | AmountProblem {
  const {monthly_cents} = sent;
  const isSameAmount = monthly_cents === current.monthly_cents;
  const isComputed = monthly_cents > 0 && computed.includes(monthly_cents);
  const is_override =
    sent.is_override ?? (isSameAmount ? current.is_override : !isComputed);

  if (is_override && monthly_cents < MIN_OVERRIDE_CENTS) return 'too_small';
  const isUnchanged = isSameAmount && is_override === current.is_override;
  if (!is_override && !isComputed && !isUnchanged) return 'out_of_date';
  return {monthly_cents, is_override};
}
