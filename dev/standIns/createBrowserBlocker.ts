import type { Blocker } from '@/services/blocker/Blocker';

export function createBrowserBlocker(): Blocker {
  return {};
}
