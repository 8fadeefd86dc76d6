import type {StackEntry} from '../../Navigations/routes';
import RemindersScreen from './index';

declare module '../../Navigations/routes' {
  interface StackParams {
    Reminders: undefined;
  }
}

export const reminderScreens: StackEntry[] = [
  {name: 'Reminders', component: RemindersScreen, audience: 'account'},
];
