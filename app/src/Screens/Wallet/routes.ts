import type {TabEntry} from '../../Navigations/routes';
import WalletTab from './index';

export const walletTab: TabEntry = {
  name: 'Wallet',
  component: WalletTab,
  audience: 'driver',
  label: 'wallet.title',
  icon: 'wallet-outline',
  activeIcon: 'wallet',
};
