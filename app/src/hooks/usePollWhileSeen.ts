import {useIsFocused} from '@react-navigation/native';
import {SECOND_MS} from '@vms/core/duration';
import {useOffline} from './useOffline';

const POLL_MS = 10 * SECOND_MS;

/** Query options for what another phone may change while this screen is looked at. */
export function usePollWhileSeen(): {
  pollingInterval: number;
  skipPollingIfUnfocused: true;
} {
  const offline = useOffline();
  const seen = useIsFocused() && !offline;
  return {pollingInterval: seen ? POLL_MS : 0, skipPollingIfUnfocused: true};
}
