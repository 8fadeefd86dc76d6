import type {Subject} from '../subject';
import {bankCommands} from './bankCommands';
import {payoutRoutes} from './routes';
import {runCommands} from './runCommands';
import {dropOldBankFiles} from './runRecords';
import {releasePayablePayments} from './shopBooks';
import {payoutsSchema} from './tables';

export const payouts: Subject = {
  migrations: {'0050_payouts': payoutsSchema},
  routes: payoutRoutes,
  jobs: [releasePayablePayments, dropOldBankFiles],
  commands: [...bankCommands, ...runCommands],
};
