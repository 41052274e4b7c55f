import { getServerTimeOffsetMs } from '@/sync/getServerTimeOffsetMs';

test.each([
  ['is kept within the bounds of the request', { sentAt: 1000, receivedAt: 9000, serverTime: 1100 }, 0],
  ['rises for a slow clock', { sentAt: 1000, receivedAt: 1200, serverTime: 6100 }, 4900],
  ['falls for a fast clock', { sentAt: 6000, receivedAt: 6200, serverTime: 1100 }, -4900],
  [
    'follows a clock that is set back during the request',
    { sentAt: 6000, receivedAt: 1000, serverTime: 6100 },
    5100,
  ],
])('an offset of 0 %s', (_description, requestTimes, expectedOffsetMs) => {
  expect(getServerTimeOffsetMs(0, requestTimes)).toBe(expectedOffsetMs);
});
