import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import type { ScriptContext } from './runScript';

export interface RunningProcess {
  exitCode: Promise<number>;
}

/** `options.env` is added to this process's environment. The script's cleanup interrupts the process. */
export function startProcess(
  context: ScriptContext,
  command: string,
  commandArguments: string[],
  options: Omit<SpawnOptions, 'env'> & { env?: Record<string, string> },
): RunningProcess {
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  });
  const exitCode = once(child, 'exit').then(([code]) => (code as number | null) ?? 1);
  context.addCleanup(() => {
    child.kill('SIGINT');
    return exitCode;
  });
  return { exitCode };
}
