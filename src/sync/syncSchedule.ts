export const WRITE_SYNC_DELAY_MS = 1000;
export const IDLE_SYNC_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 2000;

/** Doubles up to the idle interval. `random`, from 0 to 1, spreads the devices over the upper half. */
export function getRetryDelayMs(failureCount: number, random: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), IDLE_SYNC_INTERVAL_MS);
  return Math.round((maxDelayMs * (1 + random)) / 2);
}
