import {useEffect} from 'react';
import {refreshProfile} from '../service/session';
import {useForeground} from './useForeground';
import {useOffline} from './useOffline';

/** Reads the account again on opening, on foreground and on reconnect. */
export function useFreshProfile(): void {
  const foreground = useForeground();
  const offline = useOffline();
  useEffect(() => {
    if (foreground && !offline) refreshProfile().catch(() => {});
  }, [foreground, offline]);
}
