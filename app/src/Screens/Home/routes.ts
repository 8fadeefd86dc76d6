import type {TabEntry} from '../../Navigations/routes';
import DriverHome from './index';

export const driverHomeTab: TabEntry = {
  name: 'Home',
  component: DriverHome,
  audience: 'driver',
  label: 'common.tab_home',
  icon: 'home-outline',
  activeIcon: 'home',
};
