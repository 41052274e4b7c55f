import { getSyncSchedule, INITIAL_ENGINE_STATE } from '@/sync/syncSchedule';

test.each([
  [
    'an idle engine syncs every minute in the foreground',
    {},
    { refetchInterval: 60_000, refetchIntervalInBackground: false },
  ],
  [
    'pending records sync after a second, also in the background',
    { hasPendingRecords: true },
    { refetchInterval: 1000, refetchIntervalInBackground: true },
  ],
  [
    'the backoff applies to pending records too',
    { hasPendingRecords: true, failureCount: 3, retryJitter: 1 },
    { refetchInterval: 8000, refetchIntervalInBackground: false },
  ],
  ['an offline engine does not sync', { isOnline: false }, { enabled: false }],
  ['a stopped engine does not sync', { isStopped: true }, { enabled: false }],
])('%s', (_description, state, expectedSchedule) => {
  expect(getSyncSchedule({ ...INITIAL_ENGINE_STATE, ...state })).toMatchObject(expectedSchedule);
});
