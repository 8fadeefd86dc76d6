import type {Subject} from '../subject';
import {ledgerSchema} from './tables';

export const ledger: Subject = {
  migrations: {'0020_ledger': ledgerSchema},
};
