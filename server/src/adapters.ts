import type {CardProcessor} from './cards/processor';
import {cardSwitch} from './cards/switch/cardSwitch';
import {testCards} from './cards/testCards';
import {mailerFor, type Mailer} from './mail/mailer';
import type {Services} from './services';

/** The outside systems, as the settings choose them. */
export interface Adapters {
  cards: CardProcessor;
  mail: Mailer;
}

export function adaptersFor({
  db,
  clock,
  settings,
}: Omit<Services, keyof Adapters>): Adapters {
  const {CARD_SWITCH_URL: url, CARD_SWITCH_API_KEY: apiKey} = settings;
  return {
    cards:
      url && apiKey
        ? cardSwitch({url, apiKey, profileId: settings.CARD_SWITCH_PROFILE_ID})
        : testCards(db, clock),
    mail: mailerFor(settings),
  };
}
