import {configureStore} from '@reduxjs/toolkit';
import {addDays} from '@vms/core/calendar';
import {EMPTY_REPLICA} from '@vms/core/garage/replica';
import {act} from '@vms/core/garage/replicaEdits';
import {persistStore} from 'redux-persist';
import {newId} from '../src/lib/newId';
import {garage, replicaChanged} from '../src/redux/garage';
import {persisted, retryUnwritten} from '../src/redux/persisted';
import {accountCleared} from '../src/redux/session';
import {replicaStorage} from '../src/service/garage/replicaStorage';

const context = {now: new Date('2027-01-06T15:00:00Z'), timeZone: 'UTC', newId};
const ANDROID_ROW_BYTES = 2_000_000;

/** Stores UTF-8, as SQLite does. */
function database() {
  const rows = new Map();
  return {
    rows,
    getAllKeys: async () => [...rows.keys()].reverse(),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, rows.get(key).toString()])),
    setMany: jest.fn(async entries => {
      for (const [key, text] of Object.entries(entries))
        rows.set(key, Buffer.from(text));
    }),
    removeMany: async keys => keys.forEach(key => rows.delete(key)),
    clear: async () => rows.clear(),
  };
}

async function launch(storage, migrations = {}) {
  const reducer = persisted(garage, {
    storage: replicaStorage(storage),
    migrations,
  });
  const store = configureStore({reducer, middleware: () => []});
  let persistor;
  await new Promise(
    resolve => (persistor = persistStore(store, null, resolve)),
  );
  await persistor.flush();
  const dispatch = action => (store.dispatch(action), persistor.flush());
  return {
    replica: store.getState().replica,
    dispatch,
    save: replica => dispatch(replicaChanged(replica)),
  };
}

function carWithReadings(count, daysApart, note = null) {
  const input = {
    make: 'Sample',
    model: 'Sedan',
    year: 2020,
    odometer_mi: 0,
    logged_at: '2020-01-01T12:00:00Z',
  };
  const added = act(EMPTY_REPLICA, {type: 'add_vehicle', input}, context);
  const log = (replica, reading) =>
    act(
      replica,
      {type: 'add_reading', vehicle_id: added.id, input: reading},
      context,
    ).replica;
  let {replica} = added;
  for (let n = 1; n <= count; n++)
    replica = log(replica, {
      odometer_mi: n,
      logged_on: addDays('2020-01-02', n * daysApart),
      note,
    });
  return {replica: {...replica, queue: [], cursor: '7'}, id: added.id, log};
}

test('after a restart, a new reading writes only its month and the queue', async () => {
  const storage = database();
  const {replica, id, log} = carWithReadings(100, 20);
  await (await launch(storage)).save(replica);

  const restarted = await launch(storage);
  expect(restarted.replica).toEqual(replica);
  storage.setMany.mockClear();
  await restarted.save(log(restarted.replica, {odometer_mi: 200}));
  expect(
    storage.setMany.mock.calls.flatMap(([rows]) => Object.keys(rows)),
  ).toEqual(['head#0', `${id}/months/2027-01#0`]);
});

test("a month of long notes stays under Android's row limit and reads back whole", async () => {
  const storage = database();
  const {replica} = carWithReadings(600, 0, '🚗'.repeat(999) + 'x');
  await (await launch(storage)).save(replica);
  const sizes = [...storage.rows.values()].map(row => row.length);
  expect(sizes.reduce((a, b) => a + b)).toBeGreaterThan(ANDROID_ROW_BYTES);
  expect(Math.max(...sizes)).toBeLessThan(ANDROID_ROW_BYTES);
  expect((await launch(storage)).replica).toEqual(replica);
});

test('a failed write is made up by the next try', async () => {
  const storage = database();
  const {replica} = carWithReadings(3, 40);
  const app = await launch(storage);
  storage.setMany.mockRejectedValueOnce(new Error('Disk full'));
  await app.save(replica);
  expect(await retryUnwritten()).toBe(true);
  expect((await launch(storage)).replica).toEqual(replica);
});

test('a damaged row starts a fresh download and keeps the unsent edits', async () => {
  const storage = database();
  const {replica, id, log} = carWithReadings(3, 40);
  await (await launch(storage)).save(log(replica, {odometer_mi: 9}));
  storage.rows.set(`${id}/months/2020-02#0`, Buffer.from('{"mon'));
  expect((await launch(storage)).replica).toMatchObject({
    cursor: null,
    is_downloading: true,
    queue: [{change: {odometer_mi: 9}}],
  });
});

test('signing out leaves no vehicle on the disk', async () => {
  const storage = database();
  const app = await launch(storage);
  await app.save(carWithReadings(3, 40).replica);
  await app.dispatch(accountCleared());
  expect([...storage.rows.keys()]).toEqual(['head#0']);
});

test('a migration runs once', async () => {
  const storage = database();
  await (await launch(storage)).save(carWithReadings(1, 1).replica);
  const migrations = {
    2: state => ({
      ...state,
      replica: {...state.replica, cursor: `${state.replica.cursor}0`},
    }),
  };
  await launch(storage, migrations);
  expect((await launch(storage, migrations)).replica.cursor).toBe('70');
});
