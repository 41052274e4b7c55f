import { useCallback } from 'react';

import { useAccountManager, useWorkspace } from '@/context/AccountContext';
import { useScreenSnapshot } from '@/context/ScreenActivityContext';
import type { LocalValue, LocalValueStore } from '@/storage/values/LocalValueStore';

type ValueState<Value> = [Value, (value: Value) => void];

function useStoredValue<Value>(store: LocalValueStore, localValue: LocalValue<Value>): ValueState<Value> {
  const value = useScreenSnapshot(store.subscribe, () => store.getValue(localValue));
  const setValue = useCallback((next: Value) => store.setValue(localValue, next), [store, localValue]);
  return [value, setValue];
}

/** A value of this account on this device; sign-out and Delete data clear it. */
export function useLocalValue<Value>(localValue: LocalValue<Value>): ValueState<Value> {
  return useStoredValue(useWorkspace().localValues, localValue);
}

/** A value of this device, shared by its accounts. */
export function useDeviceValue<Value>(localValue: LocalValue<Value>): ValueState<Value> {
  return useStoredValue(useAccountManager().deviceValues, localValue);
}
