import {listNotices, type Notice} from '@vms/core/api/notifications';
import type {Page} from '@vms/core/api/page';
import {useCallback, useMemo, useState} from 'react';
import type {PagedResult} from '../../Components/PagedList';
import {useOnReturn} from '../../hooks/useOnReturn';
import {useAppSelector} from '../../redux/hooks';
import {callApi} from '../../service/http';
import {fetchNotices} from '../../service/notices';

/** The first page is the phone's stored copy, so it opens offline. Older ones are fetched as the list scrolls. */
export function useNoticePages(): PagedResult<Notice> {
  const latest = useAppSelector(state => state.alerts.latest);
  const [older, setOlder] = useState<Record<string, Page<Notice>>>({});
  const [status, setStatus] = useState<{isFetching: boolean; error?: unknown}>({
    isFetching: false,
  });

  const track = useCallback((work: Promise<unknown>) => {
    setStatus({isFetching: true});
    return work.then(
      () => setStatus({isFetching: false}),
      error => setStatus({isFetching: false, error}),
    );
  }, []);
  const refetch = useCallback(() => track(fetchNotices()), [track]);
  useOnReturn(refetch);

  const currentData = useMemo(() => {
    const pages: Page<Notice>[] = [];
    for (let page = latest; page; page = older[page.next_cursor ?? ''] ?? null)
      pages.push(page);
    return latest ? {pages} : undefined;
  }, [latest, older]);
  const cursor = currentData?.pages.slice(-1)[0]?.next_cursor;

  return {
    ...status,
    currentData,
    refetch,
    hasNextPage: Boolean(cursor),
    fetchNextPage: () =>
      cursor &&
      track(
        callApi(listNotices, {query: {cursor}}).then(page =>
          setOlder(pages => ({...pages, [cursor]: page})),
        ),
      ),
  };
}
