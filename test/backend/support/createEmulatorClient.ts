import { inMemoryPersistence } from 'firebase/auth';
import { randomUUID } from 'node:crypto';

import { createFirebaseServices } from '@/services/firebase/createFirebaseServices';

import { LOOPBACK_HOST, TEST_PROJECT } from '../../../dev/emulators/emulatorProjects';
import { initializeEmulatorClients } from '../../../dev/emulators/initializeEmulatorClients';

export function createCredentials() {
  return { email: `${randomUUID()}@example.com`, password: 'correct-horse' };
}

/** The app's real `auth` and `functions` services for one device, connected to the test emulators. */
export function createEmulatorClient() {
  const clients = initializeEmulatorClients(TEST_PROJECT, {
    host: LOOPBACK_HOST,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  return { ...createFirebaseServices(() => clients), firebaseAuth: clients.auth };
}

/** Signs up on a device that the test does not use again. */
export async function createEmulatorAccount() {
  const credentials = createCredentials();
  const { uid } = await createEmulatorClient().auth.signUp(credentials);
  return { uid, credentials };
}
