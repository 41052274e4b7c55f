import type { Widgets } from './Widgets';

export function createDeviceWidgets(): Widgets {
  return {};
}
