import type { AppServices } from '@/services/AppServices';
import { createRetryingOperation } from '@/utils/createRetryingOperation';
import { createSerialQueue } from '@/utils/createSerialQueue';

import { createLocalValueStore } from './createLocalValueStore';
import type { LocalValueStore } from './LocalValueStore';
import { scopeStorage } from '../scopeStorage';

const DEVICE_SCOPE = 'tidebox-device';

export interface DeviceValueStore {
  values: LocalValueStore;
  load(): Promise<void>;
  stopRetrying(): void;
}

/** The local values that belong to no account. */
export function createDeviceValueStore({
  storage,
  clock,
  reportError,
}: Pick<AppServices, 'storage' | 'clock' | 'reportError'>): DeviceValueStore {
  const { enqueue } = createSerialQueue();
  const values = createLocalValueStore(scopeStorage(storage, DEVICE_SCOPE), clock, () =>
    saveOperation.startOperation(),
  );
  const saveOperation = createRetryingOperation(
    () =>
      enqueue(async () => {
        await values.load();
        await values.prepareSave()();
      }),
    { onError: (error) => reportError(error, 'saveDeviceValues') },
  );
  return { values, load: () => enqueue(values.load), stopRetrying: saveOperation.stopRetrying };
}
