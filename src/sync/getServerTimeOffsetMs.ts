import type { Instant } from '@/contracts/records';

interface RequestTimes {
  /** In the device's time, as is `receivedAt`. */
  sentAt: Instant;
  receivedAt: Instant;
  serverTime: Instant;
}

/**
 * The server read its clock between `sentAt` and `receivedAt`, which bounds the offset. `currentOffsetMs` is
 * kept within those bounds, because a suspended app can receive a response hours late.
 */
export function getServerTimeOffsetMs(
  currentOffsetMs: number,
  { sentAt, receivedAt, serverTime }: RequestTimes,
): number {
  const minOffsetMs = serverTime - receivedAt;
  const maxOffsetMs = serverTime - sentAt;
  // A clock that is set back during the request inverts the bounds. `minOffsetMs` then fits the new clock.
  return Math.round(Math.max(minOffsetMs, Math.min(currentOffsetMs, maxOffsetMs)));
}
