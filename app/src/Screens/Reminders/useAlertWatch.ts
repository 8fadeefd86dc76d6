import {useEffect, useState} from 'react';
import {useOnReturn} from '../../hooks/useOnReturn';
import {firstRoute} from '../../Navigations/firstRoute';
import {navigationRef} from '../../Navigations/navigationRef';
import {useAppSelector} from '../../redux/hooks';
import {noticeKinds} from '../../registry/noticeKinds';
import {checkAlertPermission} from '../../service/alerts';
import {checkNotices, markRead} from '../../service/notices';
import {push} from '../../service/push/push';
import type {AlertTopic} from '../../service/push/PushService';

export function openAlert(topic: AlertTopic, noticeId?: string): void {
  markRead([topic.event_key], noticeId ? {ids: [noticeId]} : undefined);
  // A newer server may send a kind that this version does not know.
  noticeKinds[topic.kind]?.open(topic);
}

function refresh(): void {
  void checkAlertPermission();
  checkNotices();
}

/** Fetches the server's alerts on opening, and follows a tapped notification once there are screens to open. */
export function useAlertWatch(): void {
  const hasTabs = useAppSelector(state => firstRoute(state.session) === 'Tabs');
  const [tapped, setTapped] = useState<AlertTopic>();
  useOnReturn(refresh);

  useEffect(
    () =>
      push.onMessage(({event, topic}) => {
        if (event === 'tapped') setTapped(topic);
      }),
    [],
  );

  useEffect(() => {
    if (!tapped || !hasTabs) return;
    const follow = (): void => {
      setTapped(undefined);
      openAlert(tapped);
    };
    if (navigationRef.isReady()) return follow();
    return navigationRef.addListener('ready', follow);
  }, [tapped, hasTabs]);
}
