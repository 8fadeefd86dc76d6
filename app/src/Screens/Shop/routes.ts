import type {StackEntry, TabEntry} from '../../Navigations/routes';
import FindReceiptScreen from './FindReceiptScreen';
import ShopHome from './index';
import PaymentsScreen from './PaymentsScreen';
import PayoutScreen from './PayoutScreen';
import PayoutsScreen from './PayoutsScreen';

declare module '../../Navigations/routes' {
  interface StackParams {
    Payments: undefined;
    FindReceipt: undefined;
    Payouts: undefined;
    Payout: {payoutId: string};
  }
}

export const shopHomeTab: TabEntry = {
  name: 'Home',
  component: ShopHome,
  audience: 'vendor',
  label: 'common.tab_home',
  icon: 'storefront-outline',
  activeIcon: 'storefront',
};

export const shopScreens: StackEntry[] = [
  {name: 'Payments', component: PaymentsScreen, audience: 'vendor'},
  {name: 'FindReceipt', component: FindReceiptScreen, audience: 'vendor'},
  {name: 'Payouts', component: PayoutsScreen, audience: 'vendor'},
  {name: 'Payout', component: PayoutScreen, audience: 'vendor'},
];
