import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { Blocker } from './Blocker';

/** The functions that modules/app-blocker defines in AppBlockerModule.kt. */
type AppBlockerModule = Omit<Blocker, 'isSupported'>;

/** For iOS, which has no accessibility services. */
const UNSUPPORTED_BLOCKER: Blocker = {
  isSupported: false,
  getServiceStatus: async () => 'disabled',
  openAccessibilitySettings: async () => {},
  listInstalledApps: async () => [],
  setSession: async () => {},
  getAttempts: async () => null,
  clearAttempts: async () => {},
};

export function createDeviceBlocker(): Blocker {
  if (Platform.OS !== 'android') return UNSUPPORTED_BLOCKER;
  const appBlocker = requireNativeModule<AppBlockerModule>('AppBlocker');
  return {
    isSupported: true,
    getServiceStatus: () => appBlocker.getServiceStatus(),
    openAccessibilitySettings: () => appBlocker.openAccessibilitySettings(),
    listInstalledApps: () => appBlocker.listInstalledApps(),
    setSession: (session) => appBlocker.setSession(session),
    getAttempts: () => appBlocker.getAttempts(),
    clearAttempts: () => appBlocker.clearAttempts(),
  };
}
