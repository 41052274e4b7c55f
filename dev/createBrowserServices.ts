import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import type { AppServices } from '@/services/AppServices';
import { deviceClock } from '@/services/clock/deviceClock';
import { createErrorLog } from '@/services/errorLog/createErrorLog';

import { browserConnectivity } from './standIns/browserConnectivity';
import { createBrowserBlocker } from './standIns/createBrowserBlocker';
import { createBrowserCalendar } from './standIns/createBrowserCalendar';
import { createBrowserFiles } from './standIns/createBrowserFiles';
import { createBrowserIncomingShares } from './standIns/createBrowserIncomingShares';
import { createBrowserNotifier } from './standIns/createBrowserNotifier';
import { createBrowserSharing } from './standIns/createBrowserSharing';
import { createBrowserWidgets } from './standIns/createBrowserWidgets';

export function createBrowserServices({
  auth,
  functions,
}: Pick<AppServices, 'auth' | 'functions'>): Omit<AppServices, 'billing' | 'operator'> {
  return {
    ...createErrorLog(AsyncStorage, deviceClock),
    storage: AsyncStorage,
    clock: deviceClock,
    createId: randomUUID,
    installationId: 'browser',
    connectivity: browserConnectivity,
    auth,
    functions,
    notifier: createBrowserNotifier(),
    calendar: createBrowserCalendar(),
    blocker: createBrowserBlocker(),
    widgets: createBrowserWidgets(),
    sharing: createBrowserSharing(),
    incomingShares: createBrowserIncomingShares(),
    files: createBrowserFiles(),
    openSystemSettings: async () => window.alert('A phone opens its system settings here.'),
  };
}
