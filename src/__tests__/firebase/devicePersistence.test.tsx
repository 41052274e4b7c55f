import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDevicePersistence } from '@/services/firebase/createDevicePersistence';
import { initializeFirebase } from '@/services/firebase/initializeFirebase';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const SETTINGS = { apiKey: 'key', projectId: 'demo-unit', appId: 'app' };

test('reads the signed-in user from AsyncStorage', async () => {
  const { auth } = initializeFirebase(SETTINGS, createDevicePersistence());
  await auth.authStateReady();

  expect(AsyncStorage.getItem).toHaveBeenCalledWith(expect.stringContaining('firebase:authUser'));
});
