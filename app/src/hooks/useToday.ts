import {dayInZone, type Day} from '@vms/core/calendar';
import {MINUTE_MS} from '@vms/core/duration';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useUser} from './useUser';

function subscribe(onChange: () => void): () => void {
  const timer = setInterval(onChange, MINUTE_MS);
  const appState = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

/** The day in the account's time zone. It changes at midnight. */
export function useToday(): Day {
  const {time_zone} = useUser();
  return useSyncExternalStore(subscribe, () =>
    dayInZone(new Date(), time_zone),
  );
}
