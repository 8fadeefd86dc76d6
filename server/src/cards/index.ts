import type {Subject} from '../subject';
import {settleCardCharges} from './cardCharges';
import {cardCommands} from './commands';
import {sendPage} from './page';
import {CARD_RETURN_PATH} from './switch/cardSwitch';
import {cardsSchema} from './tables';
import {testCardPage} from './testCardPage';

export const cards: Subject = {
  migrations: {'0030_cards': cardsSchema},
  routes(router, services) {
    if (!services.settings.CARD_SWITCH_URL)
      return testCardPage(router, services);
    router.http.get(CARD_RETURN_PATH, async (_request, reply) =>
      sendPage(
        reply,
        'Go back to the app',
        '<p>Close this page. If your card was accepted, Wallet now shows it.</p>',
      ),
    );
  },
  jobs: [settleCardCharges],
  commands: cardCommands,
};
