import {DONE} from '@vms/core/api/fields';
import {
  cancelPayToken,
  createCharge,
  issuePayToken,
  scanPayCode,
  watchPayActivity,
} from '@vms/core/api/payments';
import {listPayments, readReceipt, readTakings} from '@vms/core/api/receipts';
import {processRateLimit} from '../http/rateLimit';
import type {Router} from '../http/router';
import type {Services} from '../services';
import {chargeTaker} from './charges';
import {awaitActivity, PayWatchers} from './payActivity';
import {cancelToken, tokenIssuer} from './payTokens';
import {receiptFor} from './receipts';
import {scanTaker} from './scans';
import {searchPayments, takingsOn} from './shopPayments';
import {tokenIdOf} from './tokenRules';

export function paymentRoutes(router: Router, services: Services): void {
  const watchers = new PayWatchers();
  const issueToken = tokenIssuer(services);
  const takeScan = scanTaker(services, watchers);
  const takeCharge = chargeTaker(services, watchers);
  const codesPerDriver = processRateLimit({tries: 600, perSeconds: 60});
  const watchesPerDriver = processRateLimit({tries: 600, perSeconds: 60});
  router.http.addHook('preClose', async () => {
    watchers.isClosing = true;
  });

  router.on(issuePayToken, async ({caller}) => {
    await codesPerDriver.spend(caller.id);
    return issueToken(caller.id);
  });

  router.on(cancelPayToken, async ({caller, params}) => {
    await cancelToken(services, caller.id, params.id);
    watchers.wake(caller.id);
    return DONE;
  });

  router.on(watchPayActivity, async ({caller, query, request}) => {
    await watchesPerDriver.spend(caller.id);
    return awaitActivity(
      services,
      watchers,
      caller.id,
      query.seen,
      () => request.socket.destroyed,
    );
  });

  router.on(scanPayCode, ({caller, body}) =>
    takeScan({shop: caller, tokenId: tokenIdOf(body.nonce)}),
  );

  router.on(
    createCharge,
    ({caller, body: {nonce, service_type, amount_cents}, idempotencyKey}) =>
      takeCharge({
        shop: caller,
        tokenId: tokenIdOf(nonce),
        service_type,
        amount_cents,
        idempotencyKey,
      }),
  );

  router.on(readReceipt, ({caller, params}) =>
    receiptFor(services, caller, params.id),
  );
  router.on(listPayments, ({caller, query}) =>
    searchPayments(services, caller, query),
  );
  router.on(readTakings, ({caller, query}) =>
    takingsOn(services, caller, query.day),
  );
}
