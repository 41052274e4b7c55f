import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import type { AppServices } from './AppServices';
import { createDeviceBilling } from './billing/createDeviceBilling';
import { createDeviceBlocker } from './blocker/createDeviceBlocker';
import { createDeviceCalendar } from './calendar/createDeviceCalendar';
import { deviceClock } from './clock/deviceClock';
import { createDeviceConnectivity } from './connectivity/createDeviceConnectivity';
import { createErrorLog } from './errorLog/createErrorLog';
import { createDeviceFiles } from './files/createDeviceFiles';
import { loadInstallationId } from './files/loadInstallationId';
import { createDeviceIncomingShares } from './incomingShares/createDeviceIncomingShares';
import { createDeviceNotifier } from './notifier/createDeviceNotifier';
import { createDeviceSharing } from './sharing/createDeviceSharing';
import { createDeviceWidgets } from './widgets/createDeviceWidgets';

export function createDeviceServices({
  auth,
  functions,
}: Pick<AppServices, 'auth' | 'functions'>): Omit<AppServices, 'operator'> {
  const errorLog = createErrorLog(AsyncStorage, deviceClock);
  return {
    ...errorLog,
    storage: AsyncStorage,
    clock: deviceClock,
    createId: randomUUID,
    installationId: loadInstallationId(errorLog.reportError),
    connectivity: createDeviceConnectivity(),
    auth,
    functions,
    notifier: createDeviceNotifier(),
    billing: createDeviceBilling(functions),
    calendar: createDeviceCalendar(errorLog.reportError),
    blocker: createDeviceBlocker(),
    widgets: createDeviceWidgets(),
    sharing: createDeviceSharing(),
    incomingShares: createDeviceIncomingShares(),
    files: createDeviceFiles(),
    openSystemSettings: () =>
      Linking.openSettings().catch((error: unknown) => errorLog.reportError(error, 'openSystemSettings')),
  };
}
