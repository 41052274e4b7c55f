import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';

/** Each branch imports libraries that the other platform cannot load. */
async function loadApp(): Promise<ComponentType> {
  return Platform.OS === 'web'
    ? (await import('./browser/loadBrowserApp')).loadBrowserApp()
    : (await import('./DeviceApp')).DeviceApp;
}

const DevApp = lazy(async () => ({ default: await loadApp() }));

function DevRoot(): ReactElement {
  return (
    <Suspense>
      <DevApp />
    </Suspense>
  );
}

registerRootComponent(DevRoot);
