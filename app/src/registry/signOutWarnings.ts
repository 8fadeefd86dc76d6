import type {RootState} from '../redux/store';
import {topUpWarning} from '../service/topUp';

export const signOutWarnings: ((state: RootState) => string | undefined)[] = [
  // Each says what signing out now would lose, or nothing.
  topUpWarning,
];
