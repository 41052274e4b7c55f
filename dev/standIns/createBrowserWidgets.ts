import type { Widgets } from '@/services/widgets/Widgets';

export function createBrowserWidgets(): Widgets {
  return {};
}
