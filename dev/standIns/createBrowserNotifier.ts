import type { Notifier } from '@/services/notifier/Notifier';

export function createBrowserNotifier(): Notifier {
  return {};
}
