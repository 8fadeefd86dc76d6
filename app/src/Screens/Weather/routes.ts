import type {StackEntry} from '../../Navigations/routes';
import WeatherScreen from './index';

declare module '../../Navigations/routes' {
  interface StackParams {
    Weather: undefined;
  }
}

export const weatherScreens: StackEntry[] = [
  {name: 'Weather', component: WeatherScreen, audience: 'driver'},
];
