import {useAppSelector} from '../redux/hooks';

export function useOffline(): boolean {
  return useAppSelector(state => state.connection.offline);
}
