import type {Reducer} from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
} from 'redux-persist';
import {deviceStorage} from '../service/storage';
import {accountCleared} from './session';

interface Options<State> {
  /** Keyed by the version that each one leads to. The first version is 1. */
  migrations?: MigrationManifest;
  /** Fields that stay in memory only. */
  omit?: (keyof State & string)[];
}

/** What the last write of each key could not store. */
const unwritten = new Map<string, string>();

async function setItem(key: string, value: string): Promise<void> {
  try {
    await deviceStorage.setItem(key, value);
    unwritten.delete(key);
  } catch {
    unwritten.set(key, value);
  }
}

/** Tries failed writes once more, and says whether everything is now stored. */
export async function retryUnwritten(): Promise<boolean> {
  await Promise.all([...unwritten].map(([key, value]) => setItem(key, value)));
  return unwritten.size === 0;
}

/** Keeps a slice under its own storage key, until the account is cleared. */
export function persisted<State extends object>(
  slice: {name: string; reducer: Reducer<State>},
  {migrations = {}, omit}: Options<State> = {},
): Reducer<State> {
  const reducer = persistReducer<State>(
    {
      key: slice.name,
      version: Math.max(1, ...Object.keys(migrations).map(Number)),
      migrate: createMigrate(migrations),
      blacklist: omit,
      storage: {
        getItem: key => deviceStorage.getItem(key),
        removeItem: key => deviceStorage.removeItem(key),
        setItem,
      },
      // With a time-out, a slow read would be overwritten by an empty state.
      timeout: 0,
    },
    (state, action) =>
      slice.reducer(accountCleared.match(action) ? undefined : state, action),
  );
  // redux-persist's own `_persist` field is of no use to readers.
  return reducer as unknown as Reducer<State>;
}
