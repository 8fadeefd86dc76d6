import type {Assist, NearbyAssist} from '@vms/core/api/roadside';
import {EXPIRY_KEY_PREFIX, expiryEventKey} from '@vms/core/roadside/states';
import {useEffect, useEffectEvent, useRef} from 'react';
import {t} from '../../i18n';
import {useAppSelector} from '../../redux/hooks';
import {store} from '../../redux/store';
import {callOffAlert, expectAlert, raiseAlert} from '../../service/alerts';
import {problemName, roughDistance} from './labels';

function callOffExpiriesExcept(keptKey: string | null): void {
  for (const [key, at] of Object.entries(store.getState().alerts.expected)) {
    if (key.startsWith(EXPIRY_KEY_PREFIX) && key !== keptKey && at > Date.now())
      void callOffAlert(key);
  }
}

/**
 * With no remote push, only a scheduled alert can tell a closed app that its request ran out.
 * `request` is as the server just gave it, and undefined until it has answered.
 */
export function useExpiryAlert(request: Assist | null | undefined): void {
  const permission = useAppSelector(state => state.alerts.permission);
  const isKnown = request !== undefined;
  const key =
    request?.state === 'open'
      ? expiryEventKey(request.id, request.opened_at)
      : null;

  const schedule = useEffectEvent(() => {
    if (!request || !key) return;
    void expectAlert(
      {
        title: t('help.alert_expiry_title'),
        body: t('help.alert_expiry_body'),
        topic: {kind: 'assist_expired', event_key: key, assist_id: request.id},
      },
      new Date(Date.now() + request.closes_in_ms),
    );
  });
  useEffect(() => {
    if (!isKnown) return;
    callOffExpiriesExcept(key);
    schedule();
  }, [isKnown, key, permission]);
}

const nearbyKey = ({id, opened_at}: NearbyAssist): string =>
  `assist_nearby:${id}:${opened_at}`;

/** Announces each request once, and takes the alert away when the request goes. */
export function useNewRequestAlerts(
  requests: NearbyAssist[] | undefined,
): void {
  const announced = useRef<string[]>([]);
  useEffect(() => {
    if (!requests) return;
    const keys = requests.map(nearbyKey);
    for (const key of announced.current)
      if (!keys.includes(key)) void callOffAlert(key);
    for (const request of requests) {
      if (announced.current.includes(nearbyKey(request))) continue;
      void raiseAlert({
        title: t('help.alert_new_title'),
        body: t('help.alert_new_body', {
          problem: problemName(request.problem_type),
          distance: roughDistance(request.distance_mi),
        }),
        // With no assist_id, a tap opens the list, where the request can be accepted.
        topic: {kind: 'assist_changed', event_key: nearbyKey(request)},
      });
    }
    announced.current = keys;
  }, [requests]);
}
