import type {StackEntry, TabEntry} from '../../Navigations/routes';
import AssistScreen from './AssistScreen';
import GetHelpScreen from './GetHelpScreen';
import HelperSettingsScreen from './HelperSettingsScreen';
import HelpTab from './index';
import NearbyRequestsScreen from './NearbyRequestsScreen';

declare module '../../Navigations/routes' {
  interface StackParams {
    GetHelp: undefined;
    Assist: {assistId: string};
    HelperSettings: undefined;
    NearbyRequests: undefined;
  }
}

export const helpScreens: StackEntry[] = [
  {name: 'GetHelp', component: GetHelpScreen, audience: 'driver'},
  {name: 'Assist', component: AssistScreen, audience: 'driver'},
  {name: 'HelperSettings', component: HelperSettingsScreen, audience: 'driver'},
  {name: 'NearbyRequests', component: NearbyRequestsScreen, audience: 'driver'},
];

export const helpTab: TabEntry = {
  name: 'Help',
  component: HelpTab,
  audience: 'driver',
  label: 'help.title',
  icon: 'help-buoy-outline',
  activeIcon: 'help-buoy',
};
