import type {TabEntry} from '../../Navigations/routes';
import AccountTab from './index';

export const accountTab: TabEntry = {
  name: 'Account',
  component: AccountTab,
  audience: 'account',
  label: 'account.title',
  icon: 'person-outline',
  activeIcon: 'person',
};
