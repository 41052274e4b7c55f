import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';

/** A view of the keys of `storage` that start with `<scope>/`, without that prefix. */
export function scopeStorage(storage: KeyValueStorage, scope: string): KeyValueStorage {
  const prefix = `${scope}/`;
  const addPrefix = (key: string): string => prefix + key;
  const removePrefix = (key: string): string => key.slice(prefix.length);
  return {
    getItem: (key) => storage.getItem(addPrefix(key)),
    setItem: (key, value) => storage.setItem(addPrefix(key), value),
    multiSet: (entries) => storage.multiSet(entries.map(([key, value]) => [addPrefix(key), value])),
    multiRemove: (keys) => storage.multiRemove(keys.map(addPrefix)),
    async multiGet(keys) {
      const entries = await storage.multiGet(keys.map(addPrefix));
      return entries.map(([key, value]) => [removePrefix(key), value]);
    },
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map(removePrefix);
    },
  };
}
