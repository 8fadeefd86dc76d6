import type {RootState} from '../redux/store';
import {tillWarning} from '../Screens/Shop/tillRecovery';
import {unsyncedWarning} from '../service/garage/sync';
import {topUpWarning} from '../service/topUp';

export const signOutWarnings: ((state: RootState) => string | undefined)[] = [
  // Each says what signing out now would lose, or nothing.
  topUpWarning,
  tillWarning,
  unsyncedWarning,
];
