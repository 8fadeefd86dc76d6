import {configureStore, createSlice} from '@reduxjs/toolkit';
import {persistStore} from 'redux-persist';
import {persisted} from '../src/redux/persisted';
import {deviceStorage} from '../src/service/storage';

const counter = name =>
  createSlice({
    name,
    initialState: {count: 0},
    reducers: {add: state => void state.count++},
  });

async function launch(reducer) {
  const store = configureStore({reducer, middleware: () => []});
  let persistor;
  await new Promise(
    resolve => (persistor = persistStore(store, null, resolve)),
  );
  await persistor.flush();
  return {store, persistor};
}

test('a change writes only its own slice', async () => {
  const [small, big] = [counter('small'), counter('big')];
  const {store, persistor} = await launch({
    small: persisted(small),
    big: persisted(big),
  });
  const setItem = jest.spyOn(deviceStorage, 'setItem').mockClear();
  store.dispatch(small.actions.add());
  await persistor.flush();
  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['persist:small']);
});

test('a migration runs once on what an older version saved', async () => {
  const slice = counter('migrated');
  const old = await launch({slice: persisted(slice)});
  old.store.dispatch(slice.actions.add());
  await old.persistor.flush();

  const migrations = {2: state => ({...state, count: state.count * 100})};
  for (let launches = 0; launches < 2; launches++) {
    const {store} = await launch({slice: persisted(slice, {migrations})});
    expect(store.getState().slice.count).toBe(100);
  }
});
