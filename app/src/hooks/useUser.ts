import type {User} from '@vms/core/api/accounts';
import {useRef} from 'react';
import {useAppSelector} from '../redux/hooks';

/** The account, for screens and tasks that only exist while someone is signed in. */
export function useUser(): User {
  const current = useAppSelector(state => state.session.user);
  // A screen may draw once more on its way out after signing out.
  const last = useRef(current);
  last.current = current ?? last.current;
  if (!last.current) throw new Error('useUser needs a signed-in account');
  return last.current;
}
