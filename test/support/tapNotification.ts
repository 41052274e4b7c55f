import { act } from '@testing-library/react-native';

import { settleApp } from './time';

const TRANSITION_DURATION_MS = 700;

/** Taps a notification while the app runs. */
export async function tapNotification({ notifier }, notification) {
  act(() => notifier.tapNotification(notification));
  await settleApp(TRANSITION_DURATION_MS);
}
