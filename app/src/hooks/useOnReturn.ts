import {isAnyOf} from '@reduxjs/toolkit';
import {useEffect} from 'react';
import {listeners} from '../redux/listeners';
import {api} from '../service/api';

const {onFocus, onOnline} = api.internalActions;

/** Runs whenever queries would: on mount, on foreground, on reconnect and on Home's pull to refresh. */
export function useOnReturn(refresh: () => void): void {
  useEffect(() => {
    refresh();
    const stop = listeners.startListening({
      matcher: isAnyOf(onFocus, onOnline),
      effect: () => refresh(),
    });
    return () => stop();
  }, [refresh]);
}
