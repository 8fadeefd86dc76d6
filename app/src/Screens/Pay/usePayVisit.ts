import {issuePayToken, watchPayActivity} from '@vms/core/api/payments';
import {
  advanceVisit,
  NEW_VISIT,
  payViewOf,
  RENEW_AHEAD_MS,
  type PayEvent,
  type PayView,
} from '@vms/core/counter/payView';
import {SECOND_MS} from '@vms/core/duration';
import {useEffect, useReducer, useState} from 'react';
import {steadyNow} from '../../lib/steadyNow';
import {useAppDispatch} from '../../redux/hooks';
import {api} from '../../service/api';
import {callApi} from '../../service/http';
import {WALLET_TAG} from '../../service/wallet';

const RETRY_MS = 3 * SECOND_MS;

type Tell = (event: PayEvent) => void;

/** Runs `step` after a delay, and again after each delay that it returns, until stopped. */
function repeat(
  firstDelayMs: number,
  step: (signal: AbortSignal) => Promise<number | undefined>,
): () => void {
  const stop = new AbortController();
  const run = async (): Promise<void> => {
    const delayMs = await step(stop.signal).catch(() => RETRY_MS);
    if (delayMs !== undefined && !stop.signal.aborted)
      timer = setTimeout(run, delayMs);
  };
  let timer = setTimeout(run, Math.max(0, firstDelayMs));
  return () => {
    stop.abort();
    clearTimeout(timer);
  };
}

/** Keeps one request waiting at the server, and returns the balance that came with the last. */
function useActivity(live: boolean, tell: Tell): number | undefined {
  const dispatch = useAppDispatch();
  const [balanceCents, setBalanceCents] = useState<number>();

  useEffect(() => {
    if (!live) return;
    let seen: string | undefined;
    return repeat(0, async signal => {
      const activity = await callApi(watchPayActivity, {query: {seen}}, signal);
      seen = activity.version;
      tell({type: 'heard', activity: activity.codes});
      setBalanceCents(activity.balance_cents);
      return 0;
    });
  }, [live, tell]);

  useEffect(() => {
    if (balanceCents !== undefined)
      dispatch(api.util.invalidateTags([WALLET_TAG]));
  }, [balanceCents, dispatch]);

  return balanceCents;
}

/** Keeps a live code at hand, and returns why the last try at one failed. */
function useFreshCode(live: boolean, view: PayView, tell: Tell): unknown {
  const [failure, setFailure] = useState<unknown>();
  const wanted = live && (view.name === 'waiting' || view.name === 'code');
  const diesAt = view.name === 'code' ? view.code.diesAt : 0;

  useEffect(() => {
    if (!wanted) return;
    return repeat(diesAt - RENEW_AHEAD_MS - steadyNow(), async signal => {
      const askedAt = steadyNow();
      try {
        const {id, nonce, expires_in_ms} = await callApi(
          issuePayToken,
          undefined,
          signal,
        );
        setFailure(undefined);
        tell({
          type: 'issued',
          code: {id, nonce, diesAt: askedAt + expires_in_ms},
        });
      } catch (error) {
        if (!signal.aborted) setFailure(error);
        return RETRY_MS;
      }
    });
  }, [diesAt, tell, wanted]);

  return failure;
}

interface Visit {
  view: PayView;
  balanceCents?: number;
  lapsedShop: string | null;
  failure: unknown;
  dismiss(codeId: string): void;
}

/** While `live` is false nothing is fetched and no code is kept. */
export function usePayVisit(live: boolean): Visit {
  const [visit, tell] = useReducer(advanceVisit, NEW_VISIT);
  const view = payViewOf(live ? visit : {...visit, code: null});
  const diesAt = visit.code?.diesAt;

  useEffect(() => {
    if (diesAt === undefined) return;
    const drop = (): void => tell({type: 'dropped'});
    // The steady timer may stand still while the phone sleeps.
    if (!live) return drop();
    const timer = setTimeout(drop, diesAt - steadyNow());
    return () => clearTimeout(timer);
  }, [diesAt, live]);

  return {
    view,
    balanceCents: useActivity(live, tell),
    lapsedShop: visit.lapsedShop,
    failure: useFreshCode(live, view, tell),
    dismiss: id => tell({type: 'dismissed', id}),
  };
}
