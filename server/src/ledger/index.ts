import type {Subject} from '../subject';
import {checkCommand} from './checkCommand';
import {statementCommands} from './statementCommands';
import {ledgerSchema} from './tables';

export const ledger: Subject = {
  migrations: {'0020_ledger': ledgerSchema},
  commands: [checkCommand, ...statementCommands],
};
