import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ReactElement } from 'react';
import { Platform } from 'react-native';

// Each branch imports libraries that the other platform cannot load.
const DevApp = lazy(async () =>
  Platform.OS === 'web' ? (await import('./browser/loadBrowserApp')).loadBrowserApp() : import('./DeviceApp'),
);

function DevRoot(): ReactElement {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  );
}

registerRootComponent(DevRoot);
