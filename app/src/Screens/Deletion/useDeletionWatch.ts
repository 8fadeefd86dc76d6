import {useEffect} from 'react';
import {useOffline} from '../../hooks/useOffline';
import {useAppSelector} from '../../redux/hooks';
import {checkIfDeleted, isLockedOut} from '../../service/deletion';

/** Finds the outcome of a deletion whose reply was lost, or that another phone asked for. */
export function useDeletionWatch(): void {
  const offline = useOffline();
  const shouldAsk = useAppSelector(
    state => isLockedOut(state) && !state.deletionAttempt.isSending,
  );
  useEffect(() => {
    // With no answer the app goes offline, and coming back asks again.
    if (shouldAsk && !offline) checkIfDeleted().catch(() => {});
  }, [shouldAsk, offline]);
}
