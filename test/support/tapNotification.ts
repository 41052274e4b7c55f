import { act } from '@testing-library/react-native';

import { TRANSITION_DURATION_MS } from './interactions';
import { settleApp } from './time';

/** Taps a notification, or its button for `action`, while the app runs. */
export async function tapNotification({ notifier }, notification, action = null) {
  act(() => notifier.tapNotification(notification, action));
  await settleApp(TRANSITION_DURATION_MS);
}
