import {readdirSync, readFileSync, statSync} from 'node:fs';
import {join} from 'node:path';
import {DAY_MS} from '@vms/core/duration';
import {Command} from 'commander';
import {sql} from 'kysely';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {runVms, startServerProcess} from '../../../scripts/serverProcess';
import {addOperatorCommands} from '../../src/operator/commandLine';
import {commands} from '../../src/subjects';
import {makeSale, SAMPLE_ACCOUNT} from '../support/books';
import {ok} from '../support/client';
import {testClock} from '../support/clock';
import {createTestDatabase} from '../support/database';
import {startTestServer} from '../support/server';

const PATIENCE = {timeout: 300_000};

test('every command has help for each of its inputs, and --json', () => {
  const program = new Command();
  addOperatorCommands(program, commands);
  const lines = program.commands.flatMap(group => group.commands);
  expect(lines).toHaveLength(commands.length);
  lines.forEach(line => {
    const name = `${line.parent.name()} ${line.name()}`;
    const {keys = {}} = commands
      .find(each => each.name === name)
      .input.describe();
    const inputs = Object.keys(keys).filter(
      key => keys[key].flags?.presence !== 'forbidden',
    );
    const explained = [
      ...line.registeredArguments.map(argument => argument.name()),
      ...line.options.map(option => option.attributeName()),
    ];
    expect([name, ...explained.sort()]).toEqual([
      name,
      ...[...inputs, 'json'].sort(),
    ]);
  });
});

test('--help needs no database', async () => {
  const {code, stdout} = await runVms(['payouts', 'returned', '--help'], {
    DATABASE_URL: 'not an address',
  });
  expect(code).toBe(0);
  expect(stdout).toMatch(/<trace>.*--code <code>.*--json/s);
});

describe.each([
  ['with the server running', true],
  ['with no server', false],
])('the command line %s', (_title, isServing) => {
  let database, running, sale, dispute;
  const vms = (...args: string[]) => runVms(args, database.env);
  const inFolder = (name: string) => join(database.env.DATA_DIR, name);

  async function printed(...args: string[]) {
    const {code, stdout, stderr} = await vms(...args);
    expect({code, stderr}).toEqual({code: 0, stderr: ''});
    return stdout;
  }
  const json = async (...args: string[]) =>
    JSON.parse(await printed(...args, '--json'));

  async function withBooks(work) {
    await running?.stop();
    const clock = testClock(new Date(Date.now() - 8 * DAY_MS));
    const server = await startTestServer({database, clock});
    await work(server).finally(() => server.close());
    if (isServing) running = await startServerProcess(database.env);
  }

  beforeAll(async () => {
    database = await createTestDatabase();
    await withBooks(async server => {
      sale = await makeSale(server);
      dispute = await ok(sale.dispute());
    });
  });
  afterAll(async () => {
    await running?.stop();
    await database.drop();
  });

  test("does the operator's day", PATIENCE, async () => {
    const {email} = sale.shop;
    expect(await printed('disputes', 'list')).toContain(dispute.id);
    expect(
      await printed('disputes', 'refund', dispute.id, '--amount', '$5'),
    ).toMatch(/Refunded +\$5\.00/);

    const [first, second] = [inFolder('first.ach'), inFolder('second.ach')];
    const {run, ...rest} = await json('payouts', 'run', '--out', first);
    expect(rest).toEqual({left_out: [], saved_to: first});
    expect(run.total_cents).toBe(4_000);
    expect(readFileSync(first, 'ascii')).toContain(SAMPLE_ACCOUNT.account);
    expect(statSync(first).mode & 0o077).toBe(0);
    await printed('payouts', 'sent', run.id);
    expect(await vms('payouts', 'run', '--out', first)).toMatchObject({
      code: 1,
      stdout: expect.stringContaining(`Do not upload ${first}`),
    });
    expect(await printed('payouts', 'file', run.id, '--out', second)).toContain(
      'would pay twice',
    );
    expect(readFileSync(second)).toEqual(readFileSync(first));

    const csv = inFolder('shop.csv');
    expect(await printed('statements', 'shop', email, '--out', csv)).toMatch(
      /Closing balance +\$0\.00/,
    );
    expect(readFileSync(csv, 'utf8').trim().split('\r\n')).toHaveLength(4);
    expect(readdirSync(inFolder('.')).join()).not.toContain('statement-');
    expect(await printed('books', 'check')).toContain('The books balance.');

    const audit = await json('audit', 'list', '--limit', '7');
    expect(audit.map(row => row.action).reverse()).toEqual([
      'disputes refund',
      'payouts run',
      'payouts file',
      'payouts sent',
      'payouts file',
      'statements shop',
      'books check',
    ]);
  });

  test('exits 1 on a refusal or on books that differ', PATIENCE, async () => {
    expect(await vms('payouts', 'sent', dispute.id)).toEqual({
      code: 1,
      stdout: '',
      stderr: `No payout run has the id ${dispute.id}.\n`,
    });
    const nowhere = inFolder('missing/all.csv');
    expect(await vms('statements', 'all', '--out', nowhere)).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^Cannot save the file: .*\n$/),
    });
    await withBooks(({db}) =>
      sql`update wallets set balance_cents = 1`.execute(db),
    );
    expect(await vms('books', 'check')).toMatchObject({
      code: 1,
      stdout: expect.stringContaining(`wallet ${sale.driver.id} holds $0.01`),
    });
  });
});
