import {DatabaseUnavailable} from '../../src/database/pool';

export type CommitFault = 'rolled back' | 'committed unseen';

/** Breaks the connection at a commit, just before or just after it takes effect. */
export function commitFaults() {
  let planned: {fault: CommitFault; commitsToSpare: number} | undefined;
  let struck: CommitFault | undefined;

  async function commit(connection) {
    if (!planned || planned.commitsToSpare-- > 0)
      return connection.query('commit');
    struck = planned.fault;
    planned = undefined;
    await connection.query(struck === 'rolled back' ? 'rollback' : 'commit');
    throw new DatabaseUnavailable('The connection broke at commit.');
  }

  return {
    wrapPool: pool => ({
      end: () => pool.end(),
      async connect() {
        const connection = await pool.connect();
        return {
          release: isBroken => connection.release(isBroken),
          query: (text, values) =>
            text === 'commit'
              ? commit(connection)
              : connection.query(text, values),
        };
      },
    }),
    plan(fault: CommitFault, commitsToSpare = 0) {
      planned = {fault, commitsToSpare};
    },
    /** The fault that struck since the last call, if one did. */
    collect() {
      const fault = struck;
      planned = struck = undefined;
      return fault;
    },
  };
}
