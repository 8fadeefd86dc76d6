import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {expect, onTestFinished, test, vi} from 'vitest';
import {DatabaseUnavailable} from '../../src/database/pool';
import {connectToPostgres} from '../../src/database/postgres';
import {pipelinedTransaction, prepared} from '../../src/database/prepared';
import {createLog} from '../../src/log';
import {createTestDatabase} from '../support/database';

const APP_TIMEOUT_MS = 15_000;
const selectOne = prepared('select_one', 'select 1 as one');

/** A path to the database whose open connections can go silent, as in a failover. */
async function startRelay(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = {host: url.hostname, port: Number(url.port)};
  const sockets = [];
  const relay = createServer(near => {
    const far = connect(target);
    for (const socket of [near, far])
      sockets.push(socket.on('error', () => {}));
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.port = String(relay.address().port);
  return {
    url: url.href,
    goSilent: () => sockets.forEach(socket => socket.unpipe()),
    close() {
      sockets.forEach(socket => socket.destroy());
      relay.close();
    },
  };
}

test.each(['write', 'commit'])(
  'a connection that goes silent at the %s is given up before the app gives up',
  async step => {
    const database = await createTestDatabase();
    const relay = await startRelay(database.env.DATABASE_URL);
    const pool = connectToPostgres(relay.url, createLog('silent'));
    onTestFinished(async () => {
      vi.useRealTimers();
      relay.close();
      await pool.end();
      await database.drop();
    });

    let outcome;
    await new Promise(silenced => {
      pipelinedTransaction(pool, selectOne, async tx => {
        vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']});
        relay.goSilent();
        setImmediate(silenced);
        if (step === 'write') await selectOne(tx);
      }).catch(error => (outcome = error));
    });
    vi.advanceTimersByTime(APP_TIMEOUT_MS - 1);
    vi.useRealTimers();
    await expect.poll(() => outcome).toBeInstanceOf(DatabaseUnavailable);

    expect(
      await pipelinedTransaction(pool, selectOne, async (_tx, rows) => rows),
    ).toEqual([{one: 1}]);
  },
);
