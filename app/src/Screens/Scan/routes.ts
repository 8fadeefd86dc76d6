import type {StackEntry} from '../../Navigations/routes';
import ScanScreen from './index';

declare module '../../Navigations/routes' {
  interface StackParams {
    Scan: undefined;
  }
}

export const scanScreens: StackEntry[] = [
  {
    name: 'Scan',
    component: ScanScreen,
    audience: 'vendor',
    options: {gestureEnabled: false},
  },
];
