import {
  deleteAccount,
  findDeletion,
  previewDeletion,
} from '@vms/core/api/deletion';
import {SECOND_MS} from '@vms/core/duration';
import {pendingCharges} from '../cards/cardCharges';
import type {Router} from '../http/router';
import {walletBalance} from '../ledger/wallets';
import {idOfSecret} from '../lib/secrets';
import {within} from '../lib/within';
import type {Services} from '../services';
import type {Subject} from '../subject';
import {blockersOf} from './blockers';
import {carryOn} from './carryOn';
import {deletionCommands} from './commands';
import {freeze} from './freeze';
import {finishDeletions} from './job';
import {outcomeOf} from './outcome';
import {totalOf} from './standing';
import {deletionSchema} from './tables';

/** The app gives up after 15 seconds, so slower work carries on behind the reply. */
const REPLY_WITHIN_MS = 10 * SECOND_MS;
const CARD_WAIT_MS = 6 * SECOND_MS;

function deletionRoutes(router: Router, services: Services): void {
  const {db, clock, log, isTestMoney} = services;

  router.on(previewDeletion, async ({caller: {id, role}}) => ({
    blockers: await blockersOf(db, {user_id: id, role}, clock.now()),
    refund_cents: role === 'driver' ? await walletBalance(db, id) : 0,
    undecided_cents: totalOf(await pendingCharges(services, id)),
    test_money: isTestMoney,
  }));

  router.on(deleteAccount, async ({caller: {id, role}}) => {
    const deletion = await freeze(services, {user_id: id, role});
    await within(
      REPLY_WITHIN_MS,
      carryOn(services, id, CARD_WAIT_MS).catch((err: unknown) =>
        log.error({err, user_id: id}, 'the job will finish this deletion'),
      ),
    );
    return outcomeOf(services, deletion);
  });

  router.on(findDeletion, async ({body}) => {
    const deletion = await db
      .selectFrom('deleted_sessions')
      .innerJoin('deletions', 'deletions.user_id', 'deleted_sessions.user_id')
      .selectAll('deletions')
      .where('id', '=', idOfSecret(body.token))
      .where('expires_at', '>', clock.now())
      .executeTakeFirst();
    return {deletion: deletion ? await outcomeOf(services, deletion) : null};
  });
}

export const deletion: Subject = {
  migrations: {'0110_deletion': deletionSchema},
  routes: deletionRoutes,
  jobs: [finishDeletions],
  commands: deletionCommands,
};
