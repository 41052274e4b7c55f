import { cpSync } from 'node:fs';
import path from 'node:path';

import { DEV_DIRECTORY } from './paths';
import type { ScriptContext } from './runScript';
import { startProcess, type RunningProcess } from './startProcess';

const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_TYPESCRIPT_SETUP: '1' };

/** Runs the Expo CLI on the project in dev/. */
export function startExpo(context: ScriptContext, expoArguments: string[]): RunningProcess {
  // Skia's web build loads this file from the site's root.
  cpSync(
    require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
    path.join(DEV_DIRECTORY, 'public/canvaskit.wasm'),
  );
  return startProcess(context, process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: DEV_DIRECTORY,
    env: EXPO_ENVIRONMENT,
  });
}
