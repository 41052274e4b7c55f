import type { Files } from './Files';

export function createDeviceFiles(): Files {
  return {};
}
