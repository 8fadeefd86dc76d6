import {
  listWalletTxns,
  readWallet,
  startCardSetup,
  topUp,
} from '@vms/core/api/wallet';
import {openCardPage, savedCard} from '../cards/savedCard';
import {processRateLimit} from '../http/rateLimit';
import type {Router} from '../http/router';
import type {Services} from '../services';
import type {Subject} from '../subject';
import {collectCardNews} from './cardNews';
import {fromProcessor, requireProvedEmail} from './guards';
import {walletMoney} from './money';
import {topUpWallet} from './topUp';
import {walletTransactions} from './transactions';

function walletRoutes(router: Router, services: Services): void {
  const {db, settings, isTestMoney} = services;
  const cardPages = processRateLimit({tries: 30, perSeconds: 900});
  const topUps = processRateLimit({
    tries: isTestMoney ? 600 : 20,
    perSeconds: 600,
  });

  router.on(readWallet, async ({caller}) => {
    await collectCardNews(services, caller.id);
    const card = await savedCard(db, caller.id);
    return {
      ...(await walletMoney(db, caller.id)),
      card: card ? {label: card.label} : null,
      test_money: isTestMoney,
    };
  });

  router.on(listWalletTxns, ({caller, query}) =>
    walletTransactions(db, caller.id, query),
  );

  router.on(startCardSetup, async ({caller, request}) => {
    requireProvedEmail(services, caller);
    await cardPages.spend(caller.id);
    const serverUrl =
      settings.PUBLIC_URL ?? `${request.protocol}://${request.host}`;
    const opening = openCardPage(services, caller.id, serverUrl);
    return {setup_url: await fromProcessor(services, opening)};
  });

  router.on(topUp, async ({caller, body, idempotencyKey}) => {
    requireProvedEmail(services, caller);
    await topUps.spend(caller.id);
    return topUpWallet(services, {
      userId: caller.id,
      amountCents: body.amount_cents,
      key: idempotencyKey,
    });
  });
}

export const wallet: Subject = {routes: walletRoutes};
