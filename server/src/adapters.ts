import type {CardProcessor} from './cards/processor';
import {cardSwitch} from './cards/switch/cardSwitch';
import {testCards} from './cards/testCards';
import {mailerFor, type Mailer} from './mail/mailer';
import type {Services} from './services';
import {openMeteo} from './weather/openMeteo';
import type {WeatherSource} from './weather/source';

/** The outside systems, as the settings choose them. */
export interface Adapters {
  cards: CardProcessor;
  mail: Mailer;
  weather: WeatherSource | null;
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
    weather: settings.WEATHER_URL ? openMeteo(settings.WEATHER_URL) : null,
  };
}
