import type {Migrations} from './database/migrate';
import type {Router} from './http/router';
import type {Job} from './jobs/job';
import type {OperatorCommand} from './operator/command';
import type {Services} from './services';

/** What one folder of the server contributes. */
export interface Subject {
  migrations?: Migrations;
  routes?(router: Router, services: Services): void;
  jobs?: Job[];
  commands?: OperatorCommand[];
}
