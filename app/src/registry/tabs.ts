import type {TabEntry} from '../Navigations/routes';
import {accountTab} from '../Screens/Account/routes';
import {helpTab} from '../Screens/Help/routes';
import {driverHomeTab} from '../Screens/Home/routes';
import {shopHomeTab} from '../Screens/Shop/routes';
import {vehiclesTab} from '../Screens/Vehicles/routes';
import {walletTab} from '../Screens/Wallet/routes';

export const tabs: TabEntry[] = [
  // From left to right. Each role sees its own.
  driverHomeTab,
  shopHomeTab,
  vehiclesTab,
  walletTab,
  helpTab,
  accountTab,
];
