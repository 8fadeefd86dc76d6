import type {Subject} from '../subject';
import {accountRoutes} from './routes';
import {dropExpiredSessions} from './sessions';
import {accountsSchema, signInCodesSchema} from './tables';
import {vendorCommands} from './vendorCommands';

export const accounts: Subject = {
  migrations: {
    '0010_accounts': accountsSchema,
    '0095_sign_in_codes': signInCodesSchema,
  },
  routes: accountRoutes,
  jobs: [dropExpiredSessions],
  commands: vendorCommands,
};
