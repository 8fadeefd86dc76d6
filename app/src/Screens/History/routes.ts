import type {StackEntry} from '../../Navigations/routes';
import ImportScreen from './ImportScreen';

declare module '../../Navigations/routes' {
  interface StackParams {
    ImportHistory: {vehicleId: string; vehicleName: string};
  }
}

export const historyScreens: StackEntry[] = [
  {name: 'ImportHistory', component: ImportScreen, audience: 'driver'},
];
