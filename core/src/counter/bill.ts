import {MAX_CHARGE_CENTS} from '../money';

/** What the next code pays of a bill, and what that leaves. */
export interface BillPart {
  cents: number;
  left_cents: number;
  /** This code and those still needed after it. */
  codes: number;
}

export function nextPartOf(billCents: number): BillPart {
  const cents = Math.min(billCents, MAX_CHARGE_CENTS);
  return {
    cents,
    left_cents: billCents - cents,
    codes: Math.ceil(billCents / MAX_CHARGE_CENTS),
  };
}
