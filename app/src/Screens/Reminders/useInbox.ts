import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {useUser} from '../../hooks/useUser';
import {isUnread} from '../../redux/alerts';
import {useAppSelector} from '../../redux/hooks';

/** The screen's name for this account, and the `event_key` of each unread notice on its first page. */
export function useInbox(): {title: string; unreadKeys: string[]} {
  const {t} = useTranslation();
  const {role} = useUser();
  const unreadKeys = useAppSelector(
    ({alerts}) =>
      (alerts.latest?.items ?? [])
        .filter(notice => isUnread(notice, alerts))
        .map(({event_key}) => event_key),
    shallowEqual,
  );
  return {
    title: t(role === 'driver' ? 'alerts.title' : 'alerts.shop_title'),
    unreadKeys,
  };
}
