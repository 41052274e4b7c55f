// Stands in for the native code that jest-expo has no mock of, as on a fresh install.
const mockPermission = { status: 'undetermined', granted: false, canAskAgain: true };

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-calendar', () => ({ getCalendarPermissions: async () => mockPermission }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: () => ({ remove: jest.fn() }),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  dismissAllNotificationsAsync: async () => {},
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => mockPermission,
  getPresentedNotificationsAsync: async () => [],
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ getSharedPayloads: () => [] }));
jest.mock('expo-widgets', () => ({
  createWidget: () => ({ updateTimeline: jest.fn() }),
  createLiveActivity: () => ({ getInstances: () => [] }),
}));

require('react-native').NativeModules.AndroidWidget = { getWidgetInfo: async () => [] };

globalThis.expo.modules.ExpoUI = {};
globalThis.expo.modules.AppBlocker = {
  clearAttempts: async () => {},
  getAttempts: async () => null,
  getServiceStatus: async () => 'disabled',
  setSession: async () => {},
};
