import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';

import type { Blocker } from './Blocker';
import { unsupportedBlocker } from './unsupportedBlocker';

/** The functions that modules/app-blocker defines in AppBlockerModule.kt. */
type AppBlockerModule = Omit<Blocker, 'isSupported'>;

export function createDeviceBlocker(): Blocker {
  if (Platform.OS !== 'android') return unsupportedBlocker;
  const appBlocker = requireNativeModule<AppBlockerModule>('AppBlocker');
  return {
    isSupported: true,
    isServiceEnabled: () => appBlocker.isServiceEnabled(),
    openAccessibilitySettings: () => appBlocker.openAccessibilitySettings(),
    listInstalledApps: () => appBlocker.listInstalledApps(),
    setSession: (session) => appBlocker.setSession(session),
    getAttempts: () => appBlocker.getAttempts(),
    clearAttempts: () => appBlocker.clearAttempts(),
  };
}
