import type {Subject} from '../subject';
import {accountRoutes} from './routes';
import {dropExpiredSessions} from './sessions';
import {accountsSchema} from './tables';
import {vendorCommands} from './vendorCommands';

export const accounts: Subject = {
  migrations: {'0010_accounts': accountsSchema},
  routes: accountRoutes,
  jobs: [dropExpiredSessions],
  commands: vendorCommands,
};
