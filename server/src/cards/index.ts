import type {Subject} from '../subject';
import {settleCardCharges} from './cardCharges';
import {cardsSchema} from './tables';
import {testCardPage} from './testCardPage';

export const cards: Subject = {
  migrations: {'0030_cards': cardsSchema},
  routes(router, services) {
    if (services.isTestMoney) testCardPage(router, services);
  },
  jobs: [settleCardCharges],
};
