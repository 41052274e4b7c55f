import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { createStore } from 'zustand';

/** True while a swipe back reveals a screen that is not focused yet. */
export const SwipeBackContext = createContext(false);

/** Whatever is outside a screen, such as an effect or a sheet, is always active. */
const ScreenActivityContext = createContext(createStore(() => true));

/** A store and not a boolean, so that a change of focus re-renders only the components whose data changed. */
export function ScreenActivityProvider({ children }: { children: ReactNode }): ReactElement {
  const isSwipingBack = useContext(SwipeBackContext);
  const isActive = useIsFocused() || isSwipingBack;
  const [activityStore] = useState(() => createStore(() => isActive));
  useLayoutEffect(() => activityStore.setState(isActive), [activityStore, isActive]);
  return <ScreenActivityContext value={activityStore}>{children}</ScreenActivityContext>;
}

/**
 * `useSyncExternalStore`, except that a hidden screen ignores changes and catches up before it is drawn again.
 * React Navigation's `freezeOnBlur` would skip the renders, but still run every selector on every write.
 */
export function useScreenSnapshot<Snapshot>(
  subscribe: (listener: () => void) => () => void,
  getSnapshot: () => Snapshot,
): Snapshot {
  const activityStore = useContext(ScreenActivityContext);
  const subscribeWhileActive = useCallback(
    (listener: () => void) => {
      function notifyIfActive(): void {
        if (activityStore.getState()) listener();
      }
      const unsubscribeFromSource = subscribe(notifyIfActive);
      const unsubscribeFromActivity = activityStore.subscribe(notifyIfActive);
      return () => {
        unsubscribeFromSource();
        unsubscribeFromActivity();
      };
    },
    [subscribe, activityStore],
  );
  return useSyncExternalStore(subscribeWhileActive, getSnapshot);
}
