import { spawnSync } from 'node:child_process';

import { TEST_PROJECT } from '../emulators/emulatorProjects';
import { startEmulators } from '../emulators/startEmulators';
import { JEST_PATH, runJest } from './runJest';
import { runScript } from './runScript';

const EMULATOR_TEST_PATTERN = /test[\\/]backend[\\/]|\.emulator\.test\./;

function requiresEmulators(jestArguments: string[]): boolean {
  const { stdout } = spawnSync(process.execPath, [JEST_PATH, '--listTests', ...jestArguments], {
    encoding: 'utf8',
  });
  return EMULATOR_TEST_PATTERN.test(stdout);
}

void runScript(async (context) => {
  const jestArguments = process.argv.slice(2);
  if (requiresEmulators(jestArguments)) {
    console.error('Starting the Firebase emulators…');
    await startEmulators(context, TEST_PROJECT);
  }
  return runJest(context, jestArguments);
});
