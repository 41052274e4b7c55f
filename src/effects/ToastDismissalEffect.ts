import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useStore } from 'zustand';

import { useWorkspace } from '@/context/AccountContext';
import { useToastStore, type Toast } from '@/context/ToastContext';

/** A navigation this soon after a toast is part of the same action, such as Finish opening Today. */
const NAVIGATION_GRACE_MS = 300;

/** A toast stays when its screen closes, because the screen below shows the result of the action. */
function useDismissOnNavigation(toast: Toast | null): void {
  const store = useToastStore();
  const container = useContext(NavigationContainerRefContext);
  useEffect(() => {
    if (!toast || !container) return;
    let isGracePeriod = true;
    const timeout = setTimeout(() => (isGracePeriod = false), NAVIGATION_GRACE_MS);
    const getLocation = (): { routeKey?: string; stackIndex: number } => ({
      routeKey: container.getCurrentRoute()?.key,
      stackIndex: container.getRootState()?.index ?? 0,
    });
    let toastLocation = getLocation();
    const unsubscribe = container.addListener('state', () => {
      const location = getLocation();
      if (isGracePeriod || location.stackIndex < toastLocation.stackIndex) toastLocation = location;
      else if (location.routeKey !== toastLocation.routeKey) store.getState().dismissToast(toast);
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [store, container, toast]);
}

function useDismissUnavailableAction(toast: Toast | null): void {
  const store = useToastStore();
  const container = useContext(NavigationContainerRefContext);
  const { records, localValues } = useWorkspace();
  useEffect(() => {
    const isAvailable = toast?.action?.isAvailable;
    if (!isAvailable) return;
    const dismissIfUnavailable = (): void => {
      if (!isAvailable()) store.getState().dismissToast(toast);
    };
    const unsubscribes = [
      records.subscribe(dismissIfUnavailable),
      localValues.subscribe(dismissIfUnavailable),
      container?.addListener('state', dismissIfUnavailable),
    ];
    return () => unsubscribes.forEach((unsubscribe) => unsubscribe?.());
  }, [store, container, records, localValues, toast]);

  // After sign-in, sign-out or Delete data, an action would write to the closed workspace.
  useEffect(
    () => () => {
      const { toast: currentToast, dismissToast } = store.getState();
      if (currentToast?.action) dismissToast(currentToast);
    },
    [store, records],
  );
}

/**
 * Dismisses the toast when the user opens another screen, or when its action can no longer work. It is a
 * component of its own, so that a toast does not rerun the other effects' hooks.
 */
export function ToastDismissalEffect(): null {
  const toast = useStore(useToastStore(), (state) => state.toast);
  useDismissOnNavigation(toast);
  useDismissUnavailableAction(toast);
  return null;
}
