import { NavigationContainerRefContext, type Route } from '@react-navigation/native';
import { useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { createSheetStore, SheetContext, type SheetEntry, type SheetStore } from './sheetStore';

/** True for another screen or a new parameter value. Screens clear their own parameters, such as at midnight. */
function isNewDestination(previousRoute: Route<string>, route: Route<string> | undefined): boolean {
  if (route?.key !== previousRoute.key) return true;
  const previousParams: Record<string, unknown> = { ...previousRoute.params };
  return Object.entries(route.params ?? {}).some(
    ([name, value]) => value !== undefined && value !== previousParams[name],
  );
}

/** Calls `onClose` of a screen's sheets when the app navigates, and returns the key of the focused route. */
function useCloseOnNavigation(store: SheetStore): string | undefined {
  const container = useContext(NavigationContainerRefContext);
  const [focusedRouteKey, setFocusedRouteKey] = useState<string>();

  useEffect(() => {
    let previousRoute: Route<string> | undefined;
    return container?.addListener('state', () => {
      const route = container.getCurrentRoute();
      if (previousRoute && isNewDestination(previousRoute, route)) {
        const sheets = store.getState().sheets.filter(({ routeKey }) => routeKey === previousRoute?.key);
        for (const sheet of sheets.reverse()) sheet.onClose();
      }
      previousRoute = route;
      setFocusedRouteKey(route?.key);
    });
  }, [container, store]);

  return focusedRouteKey;
}

/** All sheets share one Modal, because iOS cannot present two sibling modals or dismiss two nested ones at once. */
function SheetModal({ sheets }: { sheets: readonly SheetEntry[] }): ReactElement {
  // Android opens no keyboard for an `autoFocus` field that mounts before the Modal's window is shown.
  const [isShown, setIsShown] = useState(false);
  const topSheet = sheets.at(-1);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => setIsShown(true)}
      onRequestClose={() => topSheet?.onClose()}
    >
      <GestureHandlerRootView>
        {isShown &&
          sheets.map((sheet) => (
            <View
              key={sheet.id}
              aria-hidden={sheet !== topSheet}
              collapsable={false}
              style={StyleSheet.absoluteFill}
            >
              {sheet.content}
            </View>
          ))}
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Draws every `Sheet` in `children`. It belongs directly inside the NavigationContainer. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(createSheetStore);
  const sheets = useStore(store, (state) => state.sheets);
  const focusedRouteKey = useCloseOnNavigation(store);
  // A sheet that stays mounted after `onClose`, such as a form with unsaved edits, reappears with its screen.
  const visibleSheets = sheets.filter(({ routeKey }) => routeKey === focusedRouteKey);
  return (
    <SheetContext value={store}>
      {children}
      {visibleSheets.length > 0 && <SheetModal sheets={visibleSheets} />}
    </SheetContext>
  );
}
