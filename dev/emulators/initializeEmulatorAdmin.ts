import { initializeApp } from 'firebase-admin/app';

import { LOOPBACK_HOST, type EmulatorProject } from './emulatorProjects';

/** Points this process's default firebase-admin app, which the functions' modules use, at the emulators. */
export function initializeEmulatorAdmin({ projectId, ports }: EmulatorProject): void {
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  initializeApp({ projectId });
}
