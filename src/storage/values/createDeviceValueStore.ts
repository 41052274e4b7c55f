import type { ReportError } from '@/services/errorLog/ErrorLog';
import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';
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
export function createDeviceValueStore(storage: KeyValueStorage, reportError: ReportError): DeviceValueStore {
  const { enqueue } = createSerialQueue();
  const values = createLocalValueStore(scopeStorage(storage, DEVICE_SCOPE), () =>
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
