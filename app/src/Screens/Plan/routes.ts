import type {StackEntry} from '../../Navigations/routes';
import PlanScreen from '.';

declare module '../../Navigations/routes' {
  interface StackParams {
    Plan: undefined;
  }
}

export const planScreens: StackEntry[] = [
  {name: 'Plan', component: PlanScreen, audience: 'driver'},
];
