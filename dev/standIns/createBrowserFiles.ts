import type { Files } from '@/services/files/Files';

export function createBrowserFiles(): Files {
  return {};
}
