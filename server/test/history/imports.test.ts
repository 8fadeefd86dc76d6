import {MAX_HISTORY_BYTES} from '@vms/core/api/history';
import {describe, expect, test} from 'vitest';
import {createLog} from '../../src/log';
import {addCar} from '../garage/support';
import {ok} from '../support/client';
import {useTestServer} from '../support/server';
import {csv, upload} from './support';

let failingSql;
const server = useTestServer({
  log: createLog('silent'),
  wrapPool: pool => ({
    end: () => pool.end(),
    async connect() {
      const connection = await pool.connect();
      return {
        release: isBroken => connection.release(isBroken),
        query: (text, values) =>
          failingSql && text.startsWith(failingSql)
            ? Promise.reject(new Error('A fault made by the test.'))
            : connection.query(text, values),
      };
    },
  }),
});

const HEADER = 'Date,Odometer (mi),Service,Cost,Note';
const FILE = csv(
  HEADER,
  '2026-03-02,21000',
  '2026-06-01,27000,Oil change,64.50',
  '2026-09-01,28000',
);
const milesOf = async car =>
  (await car.readings()).map(each => each.odometer_mi).sort((a, b) => a - b);
const exported = car => ok(car.owner.get(`${car.path}/export`));

test('a preview says what the import then does, and changes nothing', async () => {
  const car = await addCar(server, 30_000);
  const preview = await ok(upload(car, FILE, 'dry_run=true'));
  expect(preview).toMatchObject({
    readings_added: 2,
    services_added: 1,
    skipped: [],
    odometer_mi: 30_000,
  });
  expect(await milesOf(car)).toEqual([30_000]);

  expect(await ok(upload(car, FILE))).toEqual(preview);
  expect(await milesOf(car)).toEqual([21_000, 27_000, 28_000, 30_000]);
  expect(await car.services()).toMatchObject([
    {done_on: '2026-06-01', service_type: 'Oil change', cost_cents: 6450},
  ]);
});

test('importing twice adds nothing, even at the same moment', async () => {
  const car = await addCar(server, 30_000);
  const results = await Promise.all([1, 2, 3].map(() => ok(upload(car, FILE))));
  expect(results.map(each => each.readings_added).sort()).toEqual([0, 0, 2]);
  expect(await ok(upload(car, FILE))).toMatchObject({
    readings_added: 0,
    services_added: 0,
    already_there: 3,
    skipped: [],
  });
});

test('two files that contradict each other cannot both get in', async () => {
  const car = await addCar(server, 30_000);
  await Promise.all(
    ['2026-01-01,20000', '2026-02-01,10000'].map(row =>
      ok(upload(car, csv(HEADER, row))),
    ),
  );
  expect(await milesOf(car)).toHaveLength(2);
});

test('a row that was corrected or deleted does not come back', async () => {
  const car = await addCar(server, 30_000);
  await ok(upload(car, FILE));
  const idAt = async miles =>
    (await car.readings()).find(each => each.odometer_mi === miles).id;
  await ok(
    car.owner.patch(`/mileage/${await idAt(28_000)}`, {odometer_mi: 28_100}),
  );
  await ok(car.owner.delete(`/mileage/${await idAt(21_000)}`));
  expect(await ok(upload(car, FILE))).toMatchObject({
    readings_added: 0,
    already_there: 2,
    skipped: [{line: 2, reason: 'It was imported before, and you deleted it.'}],
  });
});

test('a failure part-way leaves nothing behind', async () => {
  const car = await addCar(server, 30_000);
  failingSql = 'with garage as (update garages';
  const {status} = await upload(car, FILE).finally(
    () => (failingSql = undefined),
  );
  expect(status).toBe(500);
  expect(await milesOf(car)).toEqual([30_000]);
});

test('the fewest rows are skipped, each with its reason', async () => {
  const car = await addCar(server, 30_000);
  const file = csv(
    HEADER,
    '2026-01-01,20100',
    '2026-02-01,22900',
    '2026-03-01,20900',
    '2026-04-01,21300',
    '2026-04-01,21300',
    '2026-05-01,31000',
  );
  expect((await ok(upload(car, file))).skipped).toEqual([
    {
      line: 3,
      reason: expect.stringMatching(
        /out of order: 22,900 mi .* 20,900 mi .* line 4/,
      ),
    },
    {line: 6, reason: 'It repeats line 5.'},
    {
      line: 7,
      reason: expect.stringMatching(
        /30,000 mi on Jan 6, 2027 that this vehicle already has/,
      ),
    },
  ]);
  expect(await milesOf(car)).toEqual([20_100, 20_900, 21_300, 30_000]);
});

test('the 0 that a vehicle was added with gives way to its history', async () => {
  const car = await addCar(server, 0);
  expect(await ok(upload(car, FILE))).toMatchObject({
    skipped: [],
    odometer_mi: 28_000,
  });
  expect(await milesOf(car)).toEqual([21_000, 27_000, 28_000]);
  expect((await car.read()).odometer_mi).toBe(28_000);
});

test('an impossible leap and a doubtful cost are pointed out', async () => {
  const car = await addCar(server, 0);
  const file = csv(
    HEADER,
    '2026-03-02,21000,Belt,about 90',
    '2026-03-09,213000',
  );
  expect((await ok(upload(car, file, 'dry_run=true'))).warnings).toEqual([
    {line: 2, reason: expect.stringContaining('“about 90”')},
    {line: 3, reason: expect.stringContaining('wrong digit')},
  ]);
});

test('a service restarts the interval that it names, but never rewinds one', async () => {
  const car = await addCar(server, 30_000);
  const oil = await car.addInterval({
    service_type: 'Oil and filter',
    every_mi: 5_000,
  });
  const tires = await car.addInterval({
    service_type: 'Tire rotation',
    every_mi: 5_000,
    last_done_mi: 29_000,
    last_done_on: '2026-11-01',
  });
  const result = await ok(
    upload(car, csv(HEADER, '2026-06-01,27000,"Oil change, rotate tires"')),
  );
  expect(result.intervals_updated).toEqual(['Oil and filter']);
  expect([
    (await car.interval(oil)).due_mi,
    (await car.interval(tires)).due_mi,
  ]).toEqual([32_000, 34_000]);
});

test('rows after a replaced odometer are read off the new dial', async () => {
  const car = await addCar(server, 0);
  await ok(
    upload(car, csv(`${HEADER},New dial (mi)`, '2026-05-01,200000,,,,15000')),
  );
  const result = await ok(
    upload(car, csv(HEADER, '2026-04-01,199000', '2026-06-01,15300')),
  );
  expect(result).toMatchObject({readings_added: 2, odometer_mi: 200_300});
});

test('a question is a refusal that adds nothing, and its answer is a parameter', async () => {
  const car = await addCar(server, 30_000);
  const file = csv('Date,Odometer', '2026-03-02,15000');
  expect(await upload(car, file)).toMatchObject({
    status: 422,
    body: {error: 'answer_needed', field: 'unit'},
  });
  await ok(upload(car, file, 'unit=km'));
  expect(await milesOf(car)).toEqual([9_321, 30_000]);
});

test('an empty file and one over 5 MB are refused', async () => {
  const car = await addCar(server, 30_000);
  expect((await upload(car, '')).status).toBe(400);
  const {statusCode} = await server.http.inject({
    method: 'POST',
    url: `${car.path}/imports`,
    headers: {
      authorization: `Bearer ${car.owner.token}`,
      'content-type': 'text/csv',
    },
    body: FILE.padEnd(MAX_HISTORY_BYTES + 1),
  });
  expect(statusCode).toBe(413);
});

describe('the export', () => {
  const NOTES = [
    '=1+1',
    "'=A1",
    '-5 °C; icy',
    'said "fine",\nthen left',
    '@home 🚗',
  ];

  async function wellUsedCar() {
    const car = await addCar(server, 30_000);
    await ok(car.log(30_000));
    for (const [index, note] of NOTES.entries())
      await ok(
        car.log(29_000 + index, {logged_on: `2026-12-0${index + 1}`, note}),
      );
    await ok(
      car.log(20_000, {
        logged_on: '2026-02-01',
        new_dial_mi: 20_000,
        confirm_jump: true,
      }),
    );
    const service = {
      service_type: '+tire_x',
      done_on: '2026-12-20',
      odometer_mi: 29_500,
      cost_cents: 123_450,
      shop: '=Shop',
    };
    for (let count = 0; count < 2; count++)
      await ok(car.owner.post(`${car.path}/services`, service));
    await ok(
      upload(car, csv(HEADER, '2026-03-01,,Parking,4', '2026-03-02,,Wipers,')),
    );
    return car;
  }

  test('keeps formulas as text', async () => {
    const text = await exported(await wellUsedCar());
    expect(text).toContain("2026-12-01,Reading,29000,,,,'=1+1,\r\n");
    expect(text).toContain(
      "2026-12-20,Service,29500,'+tire_x,1234.50,'=Shop,,\r\n",
    );
    expect(text).not.toMatch(/(^|,)"?[-=+@]/m);
  });

  test('imports back unchanged', async () => {
    const car = await wellUsedCar();
    const text = await exported(car);
    expect(await ok(upload(car, text))).toMatchObject({
      readings_added: 0,
      services_added: 0,
      skipped: [],
    });

    const copy = await addCar(server, 0);
    expect(await ok(upload(copy, text))).toMatchObject({
      services_added: 3,
      skipped: [],
    });
    expect(await exported(copy)).toBe(text);
    expect((await copy.readings()).map(({note}) => note)).toEqual(
      expect.arrayContaining(NOTES),
    );
  });
});
