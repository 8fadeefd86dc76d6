import {setImmediate as nextTurn} from 'node:timers/promises';
import {within} from '../lib/within';
import {
  CONNECTION_WAIT_MS,
  DatabaseUnavailable,
  type SqlConnection,
  type SqlPool,
} from './pool';

/** Lends one connection to callers in turn, so that their transactions never mix. */
export function singleConnectionPool(
  query: SqlConnection['query'],
  close: () => Promise<void>,
): SqlPool {
  let lastTurn: Promise<unknown> = Promise.resolve();
  let isClosed = false;

  return {
    async connect(): Promise<SqlConnection> {
      if (isClosed) throw new DatabaseUnavailable('The database is closed.');
      const earlierTurns = lastTurn;
      let endTurn = (): void => undefined;
      const turn = new Promise<void>(resolve => (endTurn = resolve));
      lastTurn = earlierTurns.then(() => turn);

      // Embedded queries never yield, so a long job would otherwise starve the sockets.
      const isMyTurn = await within(
        CONNECTION_WAIT_MS,
        earlierTurns.then(() => nextTurn(true)),
      );
      if (!isMyTurn) {
        endTurn();
        throw new DatabaseUnavailable('The database is busy.');
      }
      return {
        query,
        release(isBroken) {
          if (isBroken) query('rollback').then(endTurn, endTurn);
          else endTurn();
        },
      };
    },
    async end() {
      isClosed = true;
      await lastTurn;
      await close();
    },
  };
}
