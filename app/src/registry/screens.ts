import type {StackEntry} from '../Navigations/routes';
import {authScreens} from '../Screens/Auth/routes';
import {deletionScreens} from '../Screens/Deletion/routes';
import {helpScreens} from '../Screens/Help/routes';
import {historyScreens} from '../Screens/History/routes';
import {onboardingScreens} from '../Screens/Onboarding/routes';
import {payScreens} from '../Screens/Pay/routes';
import {planScreens} from '../Screens/Plan/routes';
import {receiptScreens} from '../Screens/Receipt/routes';
import {reminderScreens} from '../Screens/Reminders/routes';
import {scanScreens} from '../Screens/Scan/routes';
import {shopScreens} from '../Screens/Shop/routes';
import {vehicleScreens} from '../Screens/Vehicles/routes';
import {weatherScreens} from '../Screens/Weather/routes';

export const screens: StackEntry[] = [
  // Each area lists its own screens in its routes.ts.
  ...authScreens,
  ...deletionScreens,
  ...helpScreens,
  ...historyScreens,
  ...onboardingScreens,
  ...payScreens,
  ...planScreens,
  ...receiptScreens,
  ...reminderScreens,
  ...scanScreens,
  ...shopScreens,
  ...vehicleScreens,
  ...weatherScreens,
];
