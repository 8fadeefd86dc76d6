import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {BulkStorage, DeviceStorage} from './storage';

const REMEMBERED_SLOT = 'vms/slot';
const RELOAD_HANDOVER_MS = 1500;

/** Takes the lock until this page goes away. */
function hold(slot: string, options: LockOptions): Promise<boolean> {
  return new Promise(resolve => {
    navigator.locks
      .request(slot, options, lock => {
        resolve(lock !== null);
        return lock && new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
}

/**
 * Each tab is its own phone. A named frame is the phone of that name. A tab keeps its slot
 * over a reload, and a new tab takes the first free one, so it finds what a closed tab left.
 */
async function claimSlot(): Promise<string> {
  if (window.name) return window.name;
  if (!window.isSecureContext) return 'tab-1';

  const remembered = sessionStorage.getItem(REMEMBERED_SLOT);
  const signal = AbortSignal.timeout(RELOAD_HANDOVER_MS);
  if (remembered && (await hold(remembered, {signal}))) return remembered;

  let number = 1;
  while (!(await hold(`tab-${number}`, {ifAvailable: true}))) number++;
  sessionStorage.setItem(REMEMBERED_SLOT, `tab-${number}`);
  return `tab-${number}`;
}

const slot = claimSlot();
const inSlot = async (key: string): Promise<string> =>
  `vms/${await slot}/${key}`;

// IndexedDB, since localStorage holds only about 5 MB.
const database = slot.then(name => createAsyncStorage(`vms/${name}`));

export const bulkStorage: BulkStorage = {
  getAllKeys: async () => (await database).getAllKeys(),
  getMany: async keys => (await database).getMany(keys),
  setMany: async rows => (await database).setMany(rows),
  removeMany: async keys => (await database).removeMany(keys),
  clear: async () => (await database).clear(),
};

export const deviceStorage: DeviceStorage = {
  getItem: async key => localStorage.getItem(await inSlot(key)),
  setItem: async (key, value) => localStorage.setItem(await inSlot(key), value),
  removeItem: async key => localStorage.removeItem(await inSlot(key)),
};
