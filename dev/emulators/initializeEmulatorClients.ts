import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseClients } from '@/services/firebase/FirebaseClients';
import { initializeFirebase } from '@/services/firebase/initializeFirebase';

import type { EmulatorProject } from './emulatorProjects';

interface EmulatorClientOptions {
  host: string;
  persistence: Persistence;
  appName?: string;
}

export function initializeEmulatorClients(
  { projectId, ports }: EmulatorProject,
  { host, persistence, appName }: EmulatorClientOptions,
): FirebaseClients {
  const clients = initializeFirebase(
    { projectId, apiKey: 'emulator', appId: 'emulator' },
    persistence,
    appName,
  );
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return clients;
}
