import { useClearBlockerEffect } from './useBlockerEffect';
import { useClearNotificationsEffect } from './useNotificationsEffect';
import { useClearWidgetsEffect } from './useWidgetsEffect';

/** Removes what the last account left outside the app. */
export function SignedOutEffects(): null {
  useClearNotificationsEffect();
  useClearBlockerEffect();
  useClearWidgetsEffect();
  return null;
}
