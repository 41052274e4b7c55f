import { hasBlockRule } from '@/domain/blocking/blockList';
import { blockingSwitchValue, blockRulesValue } from '@/repositories/blockList';
import type { LocalValueEntries } from '@/storage/values/createLocalValueStore';
import type { LocalValueStore } from '@/storage/values/LocalValueStore';

/**
 * The local values that hold the union of the block lists in `stores`, or none if it is empty. The block list
 * never syncs, so the device has the only copy.
 */
export function listBlockListEntries(...stores: LocalValueStore[]): LocalValueEntries {
  const rules = stores
    .flatMap((store) => store.getValue(blockRulesValue))
    .filter((rule, index, allRules) => !hasBlockRule(allRules.slice(0, index), rule.packageName));
  if (rules.length === 0) return [];
  const switchValues = stores.flatMap((store) => store.getValue(blockingSwitchValue) ?? []);
  return [
    [blockRulesValue.key, rules],
    [blockingSwitchValue.key, switchValues.length === 0 ? null : switchValues.includes(true)],
  ];
}
