import pg from 'pg';
import type {Log} from '../log';
import {
  columnParsers,
  CONNECTION_WAIT_MS,
  DatabaseUnavailable,
  sqlState,
  type SqlConnection,
  type SqlPool,
  type SqlResult,
} from './pool';
import {preparedName} from './prepared';

// Connection faults, exhausted resources, shutdowns, and a primary that became a standby.
const OUTAGE_STATES = /^(08|53|57|25006)/;

/**
 * Prepared statements take milliseconds, and many requests wait behind each. A
 * connection that went silent, as in a failover, would hold them until TCP gave up.
 */
const PREPARED_LIMIT_MS = 12_000;

function asOutage(error: unknown): DatabaseUnavailable {
  const {message, code} = error as NodeJS.ErrnoException;
  return new DatabaseUnavailable(message || code);
}

function isOutage(error: unknown): boolean {
  const state = sqlState(error);
  return state ? OUTAGE_STATES.test(state) : !(error instanceof RangeError);
}

export function connectToPostgres(url: string, log: Log): SqlPool {
  const types = new pg.TypeOverrides();
  for (const [type, parse] of Object.entries(columnParsers))
    types.setTypeParser(Number(type), parse);

  const pool = new pg.Pool({
    connectionString: url,
    application_name: 'vms',
    connectionTimeoutMillis: CONNECTION_WAIT_MS,
    // A stalled process must not keep wallets locked.
    idle_in_transaction_session_timeout: 60_000,
    keepAlive: true,
    pipeline: true,
    types,
  });
  pool.on('error', err => log.warn({err}, 'lost an idle database connection'));
  // The query in flight gets the same error; with no listener it would end the process.
  pool.on('connect', client => client.on('error', () => undefined));

  return {
    async connect(): Promise<SqlConnection> {
      const client = await pool.connect().catch(error => {
        throw asOutage(error);
      });
      const socket = client.connection.stream;
      let isLost = false;
      return {
        async query(text, values) {
          // Statements started in the same tick leave in one packet.
          socket.cork();
          process.nextTick(() => socket.uncork());
          const name = preparedName(text);
          const giveUp =
            name && setTimeout(() => socket.destroy(), PREPARED_LIMIT_MS);
          try {
            const result = await client.query({
              name,
              text,
              values: values as unknown[],
            });
            return result as SqlResult;
          } catch (error) {
            isLost ||= isOutage(error);
            throw isLost ? asOutage(error) : error;
          } finally {
            clearTimeout(giveUp);
          }
        },
        release: isBroken => client.release(isBroken || isLost),
      };
    },
    end: () => pool.end(),
  };
}
