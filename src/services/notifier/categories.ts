import * as Notifications from 'expo-notifications';

import { CATEGORY_BUTTONS } from '@/domain/reminders/notificationActions';

async function registerCategories(): Promise<void> {
  for (const [category, buttons] of Object.entries(CATEGORY_BUTTONS)) {
    const actions = buttons.map(({ action, label }) => ({
      identifier: action,
      buttonTitle: label,
      // No listener runs for a background action while the app is not running.
      options: { opensAppToForeground: true },
    }));
    await Notifications.setNotificationCategoryAsync(category, actions);
  }
}

/** Returns a function that registers the buttons once, and tries again after a failure. */
export function createCategoryRegistration(): () => Promise<void> {
  let registration: Promise<void> | null = null;
  return () =>
    (registration ??= registerCategories().catch((error: unknown) => {
      registration = null;
      throw error;
    }));
}
