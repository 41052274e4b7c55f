import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';

import { createLocalValueStore } from './createLocalValueStore';
import { createRetryingTask } from './createRetryingTask';
import { createTaskQueue } from './createTaskQueue';
import type { LocalValueStore } from './LocalValueStore';
import { scopeStorage } from './scopeStorage';

const DEVICE_SCOPE = 'tidebox-device';

export interface DeviceValueStore {
  values: LocalValueStore;
  load(): Promise<void>;
  stopRetrying(): void;
}

/** The local values that belong to no account. */
export function createDeviceValueStore(storage: KeyValueStorage): DeviceValueStore {
  const { enqueue } = createTaskQueue();
  const values = createLocalValueStore(scopeStorage(storage, DEVICE_SCOPE), () => saveTask.startTask());
  const saveTask = createRetryingTask(() =>
    enqueue(async () => {
      await values.load();
      await values.prepareSave()();
    }),
  );
  return { values, load: () => enqueue(values.load), stopRetrying: saveTask.stopRetrying };
}
