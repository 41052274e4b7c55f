import type { Blocker } from './Blocker';

export function createDeviceBlocker(): Blocker {
  return {};
}
