import { FORMAT_VERSION } from '@/contracts/migrateRecord';
import type { FunctionName } from '@/services/functions/FunctionsClient';

import { TEST_PROJECT } from '../../../dev/emulators/emulatorProjects';
import { initializeEmulatorAdmin } from '../../../dev/emulators/initializeEmulatorAdmin';
import { createCredentials, createEmulatorClient } from './createEmulatorClient';

const CALL_TIMEOUT_MS = 50_000;

// Lets tests use firebase-admin and the functions' store modules.
initializeEmulatorAdmin(TEST_PROJECT);

/** Signs up a new user on a device of its own. */
export async function createTestUser() {
  const credentials = createCredentials();
  const client = createEmulatorClient();
  const { uid } = await client.auth.signUp(credentials);
  const callFunction = (name: FunctionName, request: object) =>
    client.functions.callFunction<any>(
      name,
      { formatVersion: FORMAT_VERSION, ...request },
      { uid, timeoutMs: CALL_TIMEOUT_MS },
    );

  return {
    ...client,
    uid,
    credentials,
    callFunction,
    pushRecords: (records: unknown[], dataEpoch: number | null = null) =>
      callFunction('pushChanges', { dataEpoch, records }),
    pullRecords: (sinceRevision = 0, dataEpoch: number | null = null) =>
      callFunction('pullChanges', { dataEpoch, sinceRevision }),
  };
}
