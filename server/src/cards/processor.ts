export type CardOutcome = 'succeeded' | 'failed' | 'pending';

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

/** Whatever holds the cards. A card's number never reaches this server. */
export interface CardProcessor {
  /** Returns the page where the driver enters a card. `serverUrl` is this server's public address. */
  startSetup(setup: CardSetup, serverUrl: string): Promise<string>;
  readSetup(setup: CardSetup): Promise<SetupOutcome>;
  /** Charges the card or, for an id that it has seen, reports how that charge stands. */
  charge(request: CardChargeRequest): Promise<CardOutcome>;
}
