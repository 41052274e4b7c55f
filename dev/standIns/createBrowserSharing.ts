import type { Sharing } from '@/services/sharing/Sharing';

export function createBrowserSharing(): Sharing {
  return {};
}
