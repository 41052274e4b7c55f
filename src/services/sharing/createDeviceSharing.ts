import type { Sharing } from './Sharing';

export function createDeviceSharing(): Sharing {
  return {};
}
