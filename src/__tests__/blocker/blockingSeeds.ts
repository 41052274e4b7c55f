import { blockingSwitchValue, blockRulesValue } from '@/repositories/blockList';
import { startFocusSession } from '@/repositories/timers';

export const BLOCKED_PACKAGE = 'example.videos';

export function seedBlockList({ localValues }) {
  localValues.setValue(blockRulesValue, [{ packageName: BLOCKED_PACKAGE, label: 'Videos' }]);
  localValues.setValue(blockingSwitchValue, true);
}

export function seedBlockingSession(context, options) {
  seedBlockList(context);
  const plan = { mode: 'single', minutes: 25 };
  startFocusSession(context, { plan, title: 'Write thesis intro', blockEnabled: true, ...options });
}
