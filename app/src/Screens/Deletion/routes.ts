import type {StackEntry} from '../../Navigations/routes';
import FarewellScreen from './FarewellScreen';
import DeleteDataScreen from './index';

declare module '../../Navigations/routes' {
  interface StackParams {
    DeleteData: undefined;
    Farewell: undefined;
  }
}

export const deletionScreens: StackEntry[] = [
  {name: 'DeleteData', component: DeleteDataScreen, audience: 'account'},
  {name: 'Farewell', component: FarewellScreen, audience: 'signedOut'},
];
