import {onTestFinished, test} from 'vitest';
import {startServerProcess} from '../../../scripts/serverProcess';
import {createTestDatabase} from '../support/database';
import {openBusyCounter} from './busyCounter';

const {KILL_ROUNDS} = process.env;
const rounds = Number(KILL_ROUNDS ?? 2);

test(
  `after ${rounds} rounds of kill -9 under load, every acknowledged charge is there once`,
  {timeout: (rounds + 2) * 90_000},
  async () => {
    const {env, drop} = await createTestDatabase();
    let server = await startServerProcess(env);
    onTestFinished(() => server.stop().then(drop));
    const counter = await openBusyCounter(server.url, env);

    let inDoubt = 0;
    for (let round = 1; round <= rounds; round += 1) {
      await counter.sellUntil(server.url, 40 + ((round * 37) % 100), () =>
        server.stop('SIGKILL'),
      );
      server = await startServerProcess(env);
      inDoubt += await counter.expectEachChargeOnce(server.url);
    }
    if (KILL_ROUNDS)
      console.log({rounds, charges: counter.acknowledged.size, inDoubt});
  },
);
