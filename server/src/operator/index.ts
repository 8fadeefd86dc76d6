import type {Subject} from '../subject';
import {auditCommand} from './auditCommand';
import {operatorSchema} from './tables';

export const operator: Subject = {
  migrations: {'0070_operator': operatorSchema},
  commands: [auditCommand],
};
