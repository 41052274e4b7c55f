import { act } from '@testing-library/react-native';

import { TRANSITION_DURATION_MS } from './interactions';
import { settleApp } from './time';

/** Taps a notification while the app runs. */
export async function tapNotification({ notifier }, notification) {
  act(() => notifier.tapNotification(notification));
  await settleApp(TRANSITION_DURATION_MS);
}
