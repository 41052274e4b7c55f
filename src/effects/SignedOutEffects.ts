import { useClearBlockerEffect } from './useBlockerEffect';
import { useDeleteExportsEffect } from './useDeleteExportsEffect';
import { useClearNotificationsEffect } from './useNotificationsEffect';
import { useClearWidgetsEffect } from './useWidgetsEffect';

/** Removes what the last account left outside the app. */
export function SignedOutEffects(): null {
  useClearNotificationsEffect();
  useClearBlockerEffect();
  useClearWidgetsEffect();
  useDeleteExportsEffect();
  return null;
}
