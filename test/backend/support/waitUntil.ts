import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 200;

export async function waitUntil(isConditionMet: () => Promise<boolean>) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isConditionMet())) {
    if (Date.now() > deadline) throw new Error(`The condition was not met within ${TIMEOUT_MS} ms`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
