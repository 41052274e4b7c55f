import type { Notifier } from './Notifier';

export function createDeviceNotifier(): Notifier {
  return {};
}
