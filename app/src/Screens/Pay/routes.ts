import type {StackEntry} from '../../Navigations/routes';
import PayScreen from './index';

declare module '../../Navigations/routes' {
  interface StackParams {
    Pay: undefined;
  }
}

export const payScreens: StackEntry[] = [
  {name: 'Pay', component: PayScreen, audience: 'driver'},
];
