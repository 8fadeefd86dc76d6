import type {Reducer} from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
  type PersistConfig,
  type Storage,
} from 'redux-persist';
import {deviceStorage} from '../service/storage';
import {accountCleared} from './session';

/** For a slice too large to be written whole at each change. */
export interface SliceStorage<State> {
  read(): Promise<State | undefined>;
  write(state: State): Promise<void>;
}

interface Options<State> {
  /** Keyed by the version that each one leads to. The first version is 1. */
  migrations?: MigrationManifest;
  /** Fields that stay in memory only. */
  omit?: (keyof State & string)[];
  storage?: SliceStorage<State>;
}

/** The last write of each key, if it failed. */
const unwritten = new Map<string, () => Promise<void>>();

async function attempt(key: string, write: () => Promise<void>): Promise<void> {
  // A retry of an older write must never land on top of this one.
  unwritten.delete(key);
  await write().catch(() => unwritten.set(key, write));
}

/** Tries failed writes once more, and says whether everything is now stored. */
export async function retryUnwritten(): Promise<boolean> {
  await Promise.all([...unwritten].map(([key, write]) => attempt(key, write)));
  return unwritten.size === 0;
}

const inOneRow: Storage = {
  getItem: key => deviceStorage.getItem(key),
  removeItem: key => deviceStorage.removeItem(key),
  setItem: (key, text) => attempt(key, () => deviceStorage.setItem(key, text)),
};

function unserialised<State>({
  read,
  write,
}: SliceStorage<State>): Partial<PersistConfig<State>> {
  const storage: Storage = {
    getItem: read,
    removeItem: inOneRow.removeItem,
    setItem: (key, state) => attempt(key, () => write(state)),
  };
  // redux-persist reads `deserialize`, though its types leave it out.
  return {storage, serialize: false, ...{deserialize: false}};
}

/** Keeps a slice under its own storage key, until the account is cleared. */
export function persisted<State extends object>(
  slice: {name: string; reducer: Reducer<State>},
  {migrations = {}, omit, storage}: Options<State> = {},
): Reducer<State> {
  const reducer = persistReducer<State>(
    {
      key: slice.name,
      version: Math.max(1, ...Object.keys(migrations).map(Number)),
      migrate: createMigrate(migrations),
      blacklist: omit,
      storage: inOneRow,
      ...(storage && unserialised(storage)),
      // With a time-out, a slow read would be overwritten by an empty state.
      timeout: 0,
    },
    (state, action) =>
      slice.reducer(accountCleared.match(action) ? undefined : state, action),
  );
  // redux-persist's own `_persist` field is of no use to readers.
  return reducer as unknown as Reducer<State>;
}
