import { build } from 'esbuild';
import { mkdirSync, openSync } from 'node:fs';
import path from 'node:path';

import { functionsBuildOptions } from '../../firebase/functions/buildOptions';
import { DATA_DIRECTORY, ROOT_DIRECTORY } from '../scripts/paths';
import { assertCommandRuns, assertPortsAreFree } from '../scripts/prerequisites';
import type { ScriptContext } from '../scripts/runScript';
import { startProcess, type RunningProcess } from '../scripts/startProcess';
import { waitForServer } from '../scripts/waitForServer';
import { getFunctionUrl, LOOPBACK_HOST, type EmulatorProject } from './emulatorProjects';
import { writeEmulatorConfig } from './writeEmulatorConfig';
import { writeFunctionParameters } from './writeFunctionParameters';

const SYNC_FUNCTION_NAMES = ['pushChanges', 'pullChanges', 'deleteAccountData'];

const OFFLINE_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
};

interface EmulatorOptions {
  /** The address on which the emulators that the app calls listen. */
  appHost?: string;
  shouldPersistData?: boolean;
}

/** A loaded function refuses a call without a token. The call also starts its worker, which takes seconds. */
async function isFunctionLoaded(project: EmulatorProject, functionName: string): Promise<boolean> {
  const response = await fetch(getFunctionUrl(project, functionName), {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: {} }),
  });
  return response.status === 401;
}

/** Resolves when the Auth, Firestore and Functions emulators answer. */
export async function startEmulators(
  context: ScriptContext,
  project: EmulatorProject,
  { appHost = LOOPBACK_HOST, shouldPersistData = false }: EmulatorOptions = {},
): Promise<RunningProcess & { logPath: string }> {
  assertCommandRuns('java', '-version', 'Install Java 17 or later.');
  assertCommandRuns('firebase', '--version', 'Install it with "npm install --global firebase-tools@14".');
  await assertPortsAreFree(LOOPBACK_HOST, project.ports);
  await build(functionsBuildOptions);
  writeFunctionParameters(project);

  const workingDirectory = path.join(DATA_DIRECTORY, project.projectId);
  const exportDirectory = path.join(workingDirectory, 'export');
  mkdirSync(exportDirectory, { recursive: true });
  const logPath = path.relative(ROOT_DIRECTORY, path.join(workingDirectory, 'emulators.log'));
  const logFile = openSync(path.join(ROOT_DIRECTORY, logPath), 'w');

  const emulators = startProcess(
    context,
    'firebase',
    [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${project.projectId}`,
      `--config=${writeEmulatorConfig(project, appHost)}`,
      ...(shouldPersistData ? [`--import=${exportDirectory}`, '--export-on-exit'] : []),
    ],
    // Detached, the CLI receives one SIGINT on Ctrl-C. A second one would skip its clean shutdown.
    { cwd: workingDirectory, env: OFFLINE_ENVIRONMENT, stdio: ['ignore', logFile, logFile], detached: true },
  );

  const isReady = await waitForServer(emulators, async () => {
    const results = await Promise.all(SYNC_FUNCTION_NAMES.map((name) => isFunctionLoaded(project, name)));
    return results.every(Boolean);
  });
  if (!isReady) throw new Error(`The Firebase emulators did not start. See ${logPath}.`);
  return { ...emulators, logPath };
}
