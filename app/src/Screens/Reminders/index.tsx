import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../Components/EmptyState';
import Group from '../../Components/Group';
import PagedList from '../../Components/PagedList';
import Screen from '../../Components/Screen';
import SectionTitle from '../../Components/SectionTitle';
import {useNoticePolling} from '../../hooks/useNoticePolling';
import {useUser} from '../../hooks/useUser';
import {isUnread} from '../../redux/alerts';
import {useAppSelector} from '../../redux/hooks';
import {markRead} from '../../service/notices';
import AlertPermission from './components/AlertPermission';
import NeedsAttention from './components/NeedsAttention';
import NoticeRow from './components/NoticeRow';
import WarningsRow from './components/WarningsRow';
import {useInbox} from './useInbox';
import {useNoticePages} from './useNoticePages';

export default function RemindersScreen(): ReactElement {
  const {t} = useTranslation();
  const isDriver = useUser().role === 'driver';
  const {title} = useInbox();
  const readKeys = useAppSelector(state => state.alerts.readKeys);
  const pages = useNoticePages();
  useNoticePolling();

  const unread = (pages.currentData?.pages ?? []).flatMap(({items}) =>
    items.filter(notice => isUnread(notice, {readKeys})),
  );
  const markAll = {
    label: t('alerts.mark_all'),
    onPress: () =>
      markRead(
        unread.map(({event_key}) => event_key),
        {},
      ),
  };
  const header = (
    <>
      <AlertPermission />
      {isDriver && (
        <>
          <Group>
            <WarningsRow />
          </Group>
          <NeedsAttention />
        </>
      )}
      <SectionTitle
        title={t('alerts.recent')}
        action={unread.length > 0 ? markAll : undefined}
      />
    </>
  );

  return (
    <Screen scroll={false} title={title}>
      <PagedList
        query={pages}
        header={header}
        renderItem={notice => <NoticeRow notice={notice} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('alerts.none')}
            text={t(isDriver ? 'alerts.none_text' : 'alerts.none_shop_text')}
          />
        }
      />
    </Screen>
  );
}
