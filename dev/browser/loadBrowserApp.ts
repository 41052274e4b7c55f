import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import type { ComponentType } from 'react';

export async function loadBrowserApp(): Promise<ComponentType> {
  // Skia reads the CanvasKit global on import, so the app is imported afterwards.
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  const { createBrowserApp } = await import('./createBrowserApp');
  return createBrowserApp();
}
