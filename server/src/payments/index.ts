import type {Subject} from '../subject';
import {dropOldPayTokens} from './payTokens';
import {paymentRoutes} from './routes';
import {paymentsSchema} from './tables';

export const payments: Subject = {
  migrations: {'0040_payments': paymentsSchema},
  routes: paymentRoutes,
  jobs: [dropOldPayTokens],
};
