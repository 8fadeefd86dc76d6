import {deepStrictEqual} from 'node:assert';
import {checkBooks} from '../../src/ledger/check';
import {walletBalance} from '../../src/ledger/wallets';
import {shopBalance} from '../../src/payouts/shopBooks';
import {startTestServer} from '../support/server';
import {commitFaults} from './faults';
import {shopMoney} from './model';
import {nextOperation} from './operations';
import {createWorld} from './world';

const FAILED_COMMIT_ODDS = 0.06;
const DROPPED_REPLY_ODDS = 0.06;
const FULL_CHECKS = 5;
/** More drivers in a long run keep each under the server's rate limits. */
const STEPS_PER_DRIVER = 2_000;

async function compareAccounts(world, {drivers = [], shops = []}) {
  const {db, clock} = world.server;
  for (const driver of drivers)
    deepStrictEqual(
      {wallet: await walletBalance(db, driver.id)},
      {wallet: driver.balance},
    );
  for (const shop of shops)
    deepStrictEqual(
      await shopBalance(db, shop.id, clock.now()),
      shopMoney(shop, world.now()),
    );
}

function compareAnswers(answer, expected) {
  deepStrictEqual({error: answer.error}, {error: expected.error});
  for (const [field, value] of Object.entries(expected.reply ?? {}))
    deepStrictEqual({[field]: answer.reply[field]}, {[field]: value});
  // A replay must name the same record as the first answer did.
  if (expected.record)
    deepStrictEqual(answer.reply.id, (expected.record.id ??= answer.reply.id));
}

/** Carries out one operation on the model and the server, and says how it ended. */
async function step(world, faults, operation): Promise<string> {
  const {dice} = world;
  const {commits = 1, isLocal} = operation;
  const expected = operation.predict();
  if (!isLocal && dice.chance(FAILED_COMMIT_ODDS))
    faults.plan(
      dice.pick(['rolled back', 'committed unseen']),
      dice.between(0, commits - 1),
    );
  const answer = await operation.send();
  const fault = faults.collect();
  if (fault) compareAnswers(answer, {error: 'unavailable'});
  else compareAnswers(answer, expected);
  // Half of a two-commit operation may stand, so its client finishes it at once.
  if (fault && commits > 1) compareAnswers(await operation.send(), expected);

  const tookEffect = fault !== 'rolled back' || commits > 1;
  if (tookEffect) expected.apply?.();
  const isDropped = !isLocal && !fault && dice.chance(DROPPED_REPLY_ODDS);
  if (fault || isDropped) world.unanswered.push(operation);
  else if (answer.reply) operation.learn?.(answer.reply, expected);
  if (!isLocal) world.sent.push(operation);

  await operation.afterwards?.(tookEffect ? expected : undefined);
  await compareAccounts(world, operation);
  return fault ?? (isDropped ? 'reply dropped' : (answer.error ?? 'ok'));
}

/**
 * Drives a fresh server through random operations, and throws at the first
 * step where it and the model disagree. Returns how often each ending was seen.
 */
export async function simulate({seed, steps, plantBug = undefined}) {
  const faults = commitFaults();
  const server = await startTestServer({
    wrapPool: faults.wrapPool,
  });
  const endings: Record<string, number> = {};
  try {
    const driverCount = 4 + Math.floor(steps / STEPS_PER_DRIVER);
    const world = await createWorld(server, seed, driverCount);
    await plantBug?.(server.db);
    for (let count = 1; count <= steps; count += 1) {
      const operation = nextOperation(world);
      try {
        const ending = `${operation.name}: ${await step(world, faults, operation)}`;
        endings[ending] = (endings[ending] ?? 0) + 1;
        if (count === steps || count % Math.ceil(steps / FULL_CHECKS) === 0) {
          await compareAccounts(world, world);
          deepStrictEqual((await checkBooks(server.db)).differences, []);
        }
      } catch (cause) {
        throw new Error(
          `Seed ${seed}, step ${count} (${operation.name}): ${cause.message}`,
          {cause},
        );
      }
    }
  } finally {
    await server.close();
  }
  return endings;
}
