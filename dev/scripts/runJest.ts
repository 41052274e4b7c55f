import { ROOT_DIRECTORY } from './paths';
import type { ScriptContext } from './runScript';
import { startProcess } from './startProcess';

export const JEST_PATH = require.resolve('jest/bin/jest');

/** Resolves with Jest's exit code. */
export function runJest(
  context: ScriptContext,
  jestArguments: string[],
  env: Record<string, string> = {},
): Promise<number> {
  return startProcess(context, process.execPath, [JEST_PATH, ...jestArguments], { cwd: ROOT_DIRECTORY, env })
    .exitCode;
}
