import {openDispute, withdrawDispute} from '@vms/core/api/disputes';
import {refundPayment} from '@vms/core/api/receipts';
import type {Router} from '../http/router';
import type {Services} from '../services';
import type {Subject} from '../subject';
import {disputeCommands} from './disputeCommands';
import {fileDispute, withdrawOwnDispute} from './disputes';
import {refundCommand} from './refundCommand';
import {refundByShop} from './refunds';

function refundRoutes(router: Router, services: Services): void {
  router.on(refundPayment, ({caller, params, body, idempotencyKey}) =>
    refundByShop(services, caller, params.id, {
      amountCents: body.amount_cents,
      idempotencyKey,
    }),
  );
  router.on(openDispute, ({caller, body}) =>
    fileDispute(services, caller, body),
  );
  router.on(withdrawDispute, ({caller, params}) =>
    withdrawOwnDispute(services, caller, params.id),
  );
}

export const refunds: Subject = {
  routes: refundRoutes,
  commands: [...disputeCommands, refundCommand],
};
