import {useFocusEffect} from '@react-navigation/native';
import {SECOND_MS} from '@vms/core/duration';
import {useCallback, useEffect, useRef} from 'react';
import {useOffline} from '../../hooks/useOffline';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {api} from '../../service/api';
import {isRecent} from '../../service/moneyAttempt';
import {resendTopUp} from '../../service/topUp';
import {useWallet, WALLET_TXNS_TAG, walletQuery} from '../../service/wallet';

const QUIET_POLL_MS = 30 * SECOND_MS;
const EAGER_POLL_MS = 3 * SECOND_MS;

/** Keeps the balance and its transactions in step with money that moves elsewhere. */
function useLiveBalance(offline: boolean): void {
  const dispatch = useAppDispatch();
  const awaitingCard = useAppSelector(state =>
    Boolean(walletQuery.select()(state).data?.pending_cents),
  );
  const {data} = useWallet(undefined, {
    pollingInterval: offline ? 0 : awaitingCard ? EAGER_POLL_MS : QUIET_POLL_MS,
    skipPollingIfUnfocused: true,
  });

  const money = data && `${data.balance_cents} ${data.pending_cents}`;
  const seen = useRef(money);
  useEffect(() => {
    if (seen.current && money !== seen.current)
      dispatch(api.util.invalidateTags([WALLET_TXNS_TAG]));
    seen.current = money;
  }, [dispatch, money]);
}

function useTopUpRecovery(offline: boolean): void {
  const attempt = useAppSelector(state => state.topUpAttempt.open);
  useEffect(() => {
    if (!attempt || offline) return;
    const resend = (): void => void (isRecent(attempt) && resendTopUp());
    resend();
    const timer = setInterval(resend, EAGER_POLL_MS);
    return () => clearInterval(timer);
  }, [attempt, offline]);
}

export function useWalletWatch(): void {
  const offline = useOffline();
  useLiveBalance(offline);
  useTopUpRecovery(offline);
}

/** Tabs stay mounted, so coming back to one would otherwise show the balance as it was. */
export function useWalletRefreshOnFocus(): void {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      void dispatch(
        walletQuery.initiate(undefined, {subscribe: false, forceRefetch: true}),
      );
    }, [dispatch]),
  );
}
