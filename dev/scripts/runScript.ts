type Cleanup = () => unknown;

export interface ScriptContext {
  /** Cleanups run in reverse order when the script ends, fails or is interrupted. */
  addCleanup(cleanup: Cleanup): void;
}

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const INTERRUPTED_EXIT_CODE = 130;

/** Runs `main`, which resolves with the exit code, and prints a failure as its message alone. */
export async function runScript(main: (context: ScriptContext) => Promise<number>): Promise<never> {
  const cleanups: Cleanup[] = [];
  const interruption = new Promise<number>((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, () => resolve(INTERRUPTED_EXIT_CODE));
  });
  const completion = main({ addCleanup: (cleanup) => cleanups.push(cleanup) });
  const exitCode = await Promise.race([completion, interruption]).catch((error: Error) => {
    console.error(error.message);
    return 1;
  });
  while (cleanups.length > 0) await cleanups.pop()?.();
  process.exit(exitCode);
}
