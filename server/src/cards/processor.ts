export interface CardSetup {
  id: string;
  userId: string;
}

export type SetupOutcome =
  | {status: 'pending' | 'failed'}
  | {status: 'succeeded'; cardRef: string; label: string};

export interface CardChargeRequest {
  /** Ours, saved before the call. The same id never charges twice. */
  id: string;
  userId: string;
  cardRef: string;
  amountCents: number;
}

/** A failed charge may still turn into a success. `review` needs a person at the processor. */
export type ChargeOutcome =
  | {status: 'succeeded' | 'failed' | 'pending'}
  | {status: 'review'; reason: string};

export interface CardRefundRequest {
  /** Ours, saved before the call. The same id never refunds twice. */
  id: string;
  chargeId: string;
  amountCents: number;
}

/** `refused` is final: the charge is too old, was never paid or has too little left. */
export type RefundOutcome =
  {status: 'succeeded' | 'pending'} | {status: 'refused'; reason: string};

/** The processor certainly did not act on this call. After any other error, it may have. */
export class CardsNotReached extends Error {}

/** Whatever holds the cards. A card's number never reaches this server. */
export interface CardProcessor {
  /** Returns the page where the driver enters a card. `serverUrl` is this server's public address. */
  startSetup(setup: CardSetup, serverUrl: string): Promise<string>;
  readSetup(setup: CardSetup): Promise<SetupOutcome>;
  /** Charges the card or, for an id that it has seen, reports how that charge stands. */
  charge(request: CardChargeRequest): Promise<ChargeOutcome>;
  /** Never charges. Null means that the processor has not received the charge. */
  readCharge(request: CardChargeRequest): Promise<ChargeOutcome | null>;
  /** Refunds part or all of a charge or, for an id that it has seen, reports how that refund stands. */
  refund(request: CardRefundRequest): Promise<RefundOutcome>;
  /** Never refunds. Null means that the processor holds no such refund. */
  readRefund(id: string): Promise<RefundOutcome | null>;
  /** Erases the driver and their cards, and may be repeated. Refund first. */
  forgetCustomer(userId: string): Promise<void>;
}
