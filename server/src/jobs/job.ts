import type {Services} from '../services';

/**
 * A sweep that does whatever the clock says is due. It keeps its state in its
 * subject's tables, so it may be missed, repeated or run by two processes at once.
 */
export interface Job {
  name: string;
  /** In UTC. Each job also runs once at start-up. */
  cron: string;
  run(services: Services): Promise<void>;
}
