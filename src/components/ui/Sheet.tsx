import { NavigationContext, NavigationRouteContext, useRoute } from '@react-navigation/native';
import { useContext, useId, useLayoutEffect } from 'react';

import { useSheetStore } from './sheetStore';
import { SheetPanel, type SheetProps } from './SheetPanel';

/**
 * A bottom sheet, open while it is mounted. SheetHost draws it, so its content has the app's contexts and its
 * screen's navigation, but no other context of the screen.
 */
export function Sheet(props: SheetProps): null {
  const { setSheet, removeSheet } = useSheetStore().getState();
  const id = useId();
  const navigation = useContext(NavigationContext);
  const route = useRoute();

  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SheetPanel {...props} />
        </NavigationRouteContext>
      </NavigationContext>
    );
    setSheet({ id, routeKey: route.key, content, onClose: () => props.onClose?.() });
  }, [setSheet, id, navigation, route, props]);
  useLayoutEffect(() => () => removeSheet(id), [removeSheet, id]);

  return null;
}
