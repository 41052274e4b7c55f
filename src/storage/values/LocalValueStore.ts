import type { z } from 'zod';

/** Declare it as a module constant. A stored value that fails `schema` reads as `defaultValue`. */
export interface LocalValue<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

/** JSON values that never sync, such as drafts and the running timer. They are loaded before the first screen. */
export interface LocalValueStore {
  /** Returns the same reference until the value is set again. */
  getValue<Value>(localValue: LocalValue<Value>): Value;
  setValue<Value>(localValue: LocalValue<Value>, value: Value): void;
  subscribe: (listener: () => void) => () => void;
}
