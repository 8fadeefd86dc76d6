import {
  createAsyncStorage,
  type AsyncStorage,
} from '@react-native-async-storage/async-storage';

export interface DeviceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A database of its own, for data too large for one row. */
export type BulkStorage = Pick<
  AsyncStorage,
  'getAllKeys' | 'getMany' | 'setMany' | 'removeMany' | 'clear'
>;

export const bulkStorage: BulkStorage = createAsyncStorage(
  'vehicle-savings-bulk',
);

export const deviceStorage: DeviceStorage =
  createAsyncStorage('vehicle-savings');
