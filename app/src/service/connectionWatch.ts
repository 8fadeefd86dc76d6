import NetInfo from '@react-native-community/netinfo';
import {checkHealth} from '@vms/core/api/health';
import {SECOND_MS} from '@vms/core/duration';
import {AppState} from 'react-native';
import {API_URL} from '../constant/config';
import {connectionLost, connectionRestored} from '../redux/connection';
import {store} from '../redux/store';
import {api} from './api';
import {callApi} from './http';

const PROBE_EVERY_MS = 2 * SECOND_MS;
const {onFocus, onFocusLost, onOnline} = api.internalActions;

// Left alone, NetInfo would test the connection against a Google address.
NetInfo.configure({
  reachabilityUrl: API_URL + checkHealth.path,
  reachabilityMethod: 'GET',
  reachabilityTest: async response => response.status === 200,
});

/** Probes the server while offline, and refreshes queries on reconnect and on foreground. */
export function watchConnection(): () => void {
  let probing = false;

  async function probe(): Promise<void> {
    if (
      probing ||
      !store.getState().connection.offline ||
      AppState.currentState === 'background'
    )
      return;
    probing = true;
    const answered = await callApi(checkHealth).catch(() => undefined);
    probing = false;
    if (!answered) return;
    store.dispatch(connectionRestored());
    store.dispatch(onOnline());
  }

  const timer = setInterval(probe, PROBE_EVERY_MS);
  const stopNetInfo = NetInfo.addEventListener(({isConnected}) => {
    if (isConnected === false) store.dispatch(connectionLost());
    else void probe();
  });
  const appState = AppState.addEventListener('change', state => {
    store.dispatch(state === 'active' ? onFocus() : onFocusLost());
    void probe();
  });

  return () => {
    clearInterval(timer);
    stopNetInfo();
    appState.remove();
  };
}
