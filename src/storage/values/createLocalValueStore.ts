import { z } from 'zod';

import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';
import { createEmitter } from '@/utils/createEmitter';
import { parseJson } from '@/utils/parseJson';

import { createChunkedValue } from './chunkedValue';
import type { LocalValue, LocalValueStore } from './LocalValueStore';

const VALUES_KEY = 'values';
const entriesSchema = z.array(z.tuple([z.string(), z.unknown()]));

export type LocalValueEntries = z.infer<typeof entriesSchema>;

export interface PersistentValueStore extends LocalValueStore {
  /** Does nothing once it has succeeded. A value that was set earlier wins over the stored one. */
  load(): Promise<void>;
  /** Captures the values as they are now. The returned function writes them. */
  prepareSave(): () => Promise<void>;
  listEntries(): LocalValueEntries;
  replaceEntries(entries: LocalValueEntries): void;
}

export function createLocalValueStore(
  storage: KeyValueStorage,
  requestSave: () => void,
): PersistentValueStore {
  const storedText = createChunkedValue(storage, VALUES_KEY);
  const emitter = createEmitter();
  let rawValues = new Map<string, unknown>();
  const parsedValues = new Map<string, unknown>();
  let isLoaded = false;
  let changeCount = 0;
  let savedChangeCount = 0;

  function handleChange(): void {
    changeCount += 1;
    requestSave();
    emitter.emit();
  }

  function getValue<Value>({ key, schema, defaultValue }: LocalValue<Value>): Value {
    if (!parsedValues.has(key)) {
      const result = rawValues.has(key) ? schema.safeParse(rawValues.get(key)) : undefined;
      parsedValues.set(key, result?.success ? result.data : defaultValue);
    }
    return parsedValues.get(key) as Value;
  }

  return {
    subscribe: emitter.subscribe,
    getValue,
    listEntries: () => [...rawValues],

    setValue(localValue, value) {
      if (isLoaded && Object.is(getValue(localValue), value)) return;
      rawValues.set(localValue.key, value);
      parsedValues.set(localValue.key, value);
      handleChange();
    },

    replaceEntries(entries) {
      rawValues = new Map(entries);
      parsedValues.clear();
      handleChange();
    },

    async load() {
      if (isLoaded) return;
      const storedEntries = parseJson(await storedText.read(), entriesSchema) ?? [];
      rawValues = new Map([...storedEntries, ...rawValues]);
      parsedValues.clear();
      isLoaded = true;
      emitter.emit();
    },

    prepareSave() {
      const capturedChangeCount = changeCount;
      const text = changeCount === savedChangeCount ? null : JSON.stringify([...rawValues]);
      return async () => {
        if (text !== null) await storedText.write(text);
        savedChangeCount = capturedChangeCount;
      };
    },
  };
}
