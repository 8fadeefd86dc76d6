import type {Subject} from '../subject';
import {eraseAssistSpots, expireAssists} from './expiry';
import {roadsideRoutes} from './routes';
import {roadsideSchema} from './tables';

export const roadside: Subject = {
  migrations: {'0100_roadside': roadsideSchema},
  routes: roadsideRoutes,
  jobs: [expireAssists, eraseAssistSpots],
};
