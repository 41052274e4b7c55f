import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';

/** The device's storage rejected a call, as opposed to a defect in the code that made it. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super(`KeyValueStorage failed: ${String(cause)}`, { cause });
  }
}

function throwStorageError(cause: unknown): never {
  throw new StorageError(cause);
}

/** A view of `storage` whose methods reject with StorageError. */
export function wrapStorageErrors(storage: KeyValueStorage): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(key).catch(throwStorageError),
    setItem: (key, value) => storage.setItem(key, value).catch(throwStorageError),
    multiGet: (keys) => storage.multiGet(keys).catch(throwStorageError),
    multiSet: (entries) => storage.multiSet(entries).catch(throwStorageError),
    multiRemove: (keys) => storage.multiRemove(keys).catch(throwStorageError),
    getAllKeys: () => storage.getAllKeys().catch(throwStorageError),
  };
}
