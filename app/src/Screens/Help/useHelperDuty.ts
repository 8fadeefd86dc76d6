import {SECOND_MS} from '@vms/core/duration';
import {MOVE_EVERY_MS} from '@vms/core/roadside/movement';
import {useEffect} from 'react';
import {useForeground} from '../../hooks/useForeground';
import {locateUnlessDenied} from '../../hooks/useLocation';
import {useOffline} from '../../hooks/useOffline';
import {useAppSelector} from '../../redux/hooks';
import {
  reportPosition,
  useHelperProfile,
  useNearbyAssists,
} from '../../service/roadside';
import {useNewRequestAlerts} from './assistAlerts';

const POLL_MS = 10 * SECOND_MS;

async function sendPosition(): Promise<void> {
  const located = await locateUnlessDenied();
  // A report that fails is replaced by the next one.
  if (!('problem' in located)) await reportPosition(located).catch(() => {});
}

function usePositionReports(isWanted: boolean): void {
  useEffect(() => {
    if (!isWanted) return;
    void sendPosition();
    const timer = setInterval(sendPosition, MOVE_EVERY_MS);
    return () => clearInterval(timer);
  }, [isWanted]);
}

/** While the app is open: says where an available helper is, and watches for requests. */
export function useHelperDuty(): void {
  const offline = useOffline();
  const isAwake = useForeground() && !offline;
  const {data: profile} = useHelperProfile();
  const isHelping = useAppSelector(state => state.assists.as_helper !== null);
  const isAvailable = profile?.available ?? false;

  usePositionReports(
    isAwake && !!profile?.opted_in && (isAvailable || isHelping),
  );
  const {data: nearby} = useNearbyAssists(undefined, {
    skip: !isAvailable,
    pollingInterval: isAwake ? POLL_MS : 0,
  });
  useNewRequestAlerts(isHelping ? undefined : nearby?.items);
}
