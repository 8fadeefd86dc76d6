import {useEffect} from 'react';
import {checkNotices} from '../service/notices';
import {useForeground} from './useForeground';
import {usePollWhileSeen} from './usePollWhileSeen';

/** For a status screen: while it is looked at, the server's new alerts are fetched and announced. */
export function useNoticePolling(): void {
  const {pollingInterval} = usePollWhileSeen();
  const foreground = useForeground();
  useEffect(() => {
    if (!pollingInterval || !foreground) return;
    const timer = setInterval(checkNotices, pollingInterval);
    return () => clearInterval(timer);
  }, [pollingInterval, foreground]);
}
