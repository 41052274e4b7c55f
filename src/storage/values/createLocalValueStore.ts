import { z } from 'zod';

import type { Instant } from '@/contracts/records';
import type { Clock } from '@/services/clock/Clock';
import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';
import { createEmitter } from '@/utils/createEmitter';
import { parseJson } from '@/utils/parseJson';

import { createChunkedValue } from './chunkedValue';
import type { LocalValue, LocalValueStore } from './LocalValueStore';

const VALUES_KEY = 'values';
const entriesSchema = z.array(z.tuple([z.string(), z.unknown()]));

/** When each value was last set, in the device's time. As an entry itself, it moves with the others. */
export const changeTimesValue: LocalValue<Record<string, Instant>> = {
  key: 'changeTimes',
  schema: z.record(z.string(), z.number()),
  defaultValue: {},
};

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
  clock: Clock,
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

  function storeValue<Value>({ key }: LocalValue<Value>, value: Value): void {
    rawValues.set(key, value);
    parsedValues.set(key, value);
  }

  return {
    subscribe: emitter.subscribe,
    getValue,
    listEntries: () => [...rawValues],

    setValue(localValue, value) {
      if (isLoaded && Object.is(getValue(localValue), value)) return;
      storeValue(localValue, value);
      storeValue(changeTimesValue, { ...getValue(changeTimesValue), [localValue.key]: clock.getNow() });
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
