import type { Blocker } from './Blocker';

/** For iOS, which has no accessibility services. */
export const unsupportedBlocker: Blocker = {
  isSupported: false,
  isServiceEnabled: async () => false,
  openAccessibilitySettings: async () => {},
  listInstalledApps: async () => [],
  setSession: async () => {},
  getAttempts: async () => null,
  clearAttempts: async () => {},
};
