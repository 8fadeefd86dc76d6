import {exportHistory, importHistory} from '@vms/core/api/history';
import {commonRefusals} from '@vms/core/api/refusals';
import {readHistory} from '../garage/history';
import {processRateLimit} from '../http/rateLimit';
import {Refusal} from '../http/refusal';
import type {Router} from '../http/router';
import type {Services} from '../services';
import type {Subject} from '../subject';
import {exportCsv} from './exportCsv';

const LARGE_FILE_BYTES = 256 * 1024;
const MAX_LARGE_FILES_WAITING = 8;

/** Runs jobs one after another, and refuses when too many are waiting. */
function oneAtATime(): <Result>(job: () => Promise<Result>) => Promise<Result> {
  let last: Promise<unknown> = Promise.resolve();
  let waiting = 0;
  return job => {
    if (waiting >= MAX_LARGE_FILES_WAITING)
      throw new Refusal(commonRefusals.rate_limited, {retryAfterSeconds: 10});
    waiting += 1;
    const result = last.then(job).finally(() => (waiting -= 1));
    last = result.catch(() => undefined);
    return result;
  };
}

function historyRoutes(router: Router, services: Services): void {
  const files = processRateLimit({tries: 600, perSeconds: 600});
  // Several large files at once would take the memory and connections that payments need.
  const queued = oneAtATime();

  router.on(importHistory, async ({caller, params, query, body}) => {
    await files.spend(caller.id);
    // Loaded late, since its tables of encodings slow every start.
    const {importFile} = await import('./importFile');
    const job = () => importFile(services, caller, params.id, body, query);
    return body.length > LARGE_FILE_BYTES ? queued(job) : job();
  });

  router.on(exportHistory, async ({caller, params, reply}) => {
    await files.spend(caller.id);
    const history = await readHistory(services.db, caller.id, params.id);
    reply.header(
      'content-disposition',
      'attachment; filename="vehicle-history.csv"',
    );
    return exportCsv(history);
  });
}

export const history: Subject = {routes: historyRoutes};
