import type {Subject} from '../subject';
import {sendDateReminders} from './calendarChecks';
import {garageRoutes} from './routes';
import {forgetOldEdits} from './sync';
import {garageSchema} from './tables';

export const garage: Subject = {
  migrations: {'0080_garage': garageSchema},
  routes: garageRoutes,
  jobs: [sendDateReminders, forgetOldEdits],
};
