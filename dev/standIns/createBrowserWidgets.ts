import type { Widgets } from '@/services/widgets/Widgets';

/** A browser has no home screen. The widget sheet in Settings previews the same snapshot. */
export function createBrowserWidgets(): Widgets {
  return { updateSnapshot: async () => {}, requestPinWidget: async () => false };
}
