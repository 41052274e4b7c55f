import { setTimeout } from 'node:timers/promises';

import type { RunningProcess } from './startProcess';

const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 500;

/** Resolves true when `isReady` does, and false when `server` exits or the timeout passes first. */
export async function waitForServer(
  server: RunningProcess,
  isReady: () => Promise<boolean>,
): Promise<boolean> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline) {
    // A refused connection means that the server is not listening yet.
    if (await isReady().catch(() => false)) return true;
    const hasExited = await Promise.race([
      server.exitCode.then(() => true),
      setTimeout(POLL_INTERVAL_MS, false),
    ]);
    if (hasExited) return false;
  }
  return false;
}
