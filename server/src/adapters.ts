import type {CardProcessor} from './cards/processor';
import {testCards} from './cards/testCards';
import type {Services} from './services';

/** The outside systems, as the settings choose them. */
export interface Adapters {
  cards: CardProcessor;
}

export function adaptersFor({
  db,
  clock,
}: Omit<Services, keyof Adapters>): Adapters {
  return {cards: testCards(db, clock)};
}
