import type {ActiveAssists} from '@vms/core/api/roadside';
import {SECOND_MS} from '@vms/core/duration';
import {useEffect, useRef} from 'react';
import {useOffline} from '../../hooks/useOffline';
import {navigationRef} from '../../Navigations/navigationRef';
import {activeAssistsRead} from '../../redux/assists';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {checkNotices} from '../../service/notices';
import {useActiveAssists} from '../../service/roadside';
import {useExpiryAlert} from './assistAlerts';

const POLL_MS = 4 * SECOND_MS;

const idOf = ({as_requester, as_helper}: ActiveAssists): string | undefined =>
  (as_requester ?? as_helper)?.id;

/** Opens the assist that was under way when the app started, unless the person has moved on. */
function useReopening(saved: ActiveAssists, read?: ActiveAssists): void {
  const isSettled = useRef(false);
  const assistId = idOf(read ?? saved);
  useEffect(() => {
    if (isSettled.current) return;
    isSettled.current = Boolean(assistId ?? read);
    if (
      assistId &&
      navigationRef.isReady() &&
      navigationRef.getCurrentRoute()?.name === 'Home'
    )
      navigationRef.navigate('Assist', {assistId});
  }, [assistId, read]);
}

/** Each change of state comes with a notice, which should not wait for a status screen. */
function useNoticesOfChange({as_requester, as_helper}: ActiveAssists): void {
  const states = `${as_requester?.state} ${as_helper?.state}`;
  const seen = useRef(states);
  useEffect(() => {
    if (states !== seen.current) checkNotices();
    seen.current = states;
  }, [states]);
}

/** Follows this driver's active assists, whatever is on screen. */
export function useAssistWatch(): void {
  const dispatch = useAppDispatch();
  const offline = useOffline();
  const saved = useAppSelector(state => state.assists);
  const {data, fulfilledTimeStamp} = useActiveAssists(undefined, {
    pollingInterval: idOf(saved) && !offline ? POLL_MS : 0,
    skipPollingIfUnfocused: true,
  });

  useEffect(() => {
    if (data) dispatch(activeAssistsRead(data));
  }, [dispatch, data, fulfilledTimeStamp]);
  useReopening(saved, data);
  useExpiryAlert(data?.as_requester);
  useNoticesOfChange(saved);
}
