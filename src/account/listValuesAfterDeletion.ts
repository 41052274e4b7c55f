import { timerValue } from '@/repositories/timers';
import type { Namespace } from '@/storage/openNamespace';
import type { LocalValueEntries } from '@/storage/values/createLocalValueStore';
import { hashValues } from '@/storage/values/hashValues';

import { listBlockListEntries } from './blockListEntries';

/**
 * The local values that outlive Delete data on another device: the block list, and those that changed after the
 * last pull. The others are certainly older than the deletion. An ended timer would only show a deleted session.
 */
export function listValuesAfterDeletion({ localValues, syncState }: Namespace): LocalValueEntries {
  const { valueHashesAtLastPull } = syncState.getState();
  const isTimerRunning = localValues.getValue(timerValue)?.endedAt === null;
  const entries = localValues.listEntries().filter(([key]) => key !== timerValue.key || isTimerRunning);
  const hashes = hashValues(entries);
  const changedEntries = entries.filter(([key]) => hashes[key] !== valueHashesAtLastPull[key]);
  return [...changedEntries, ...listBlockListEntries(localValues)];
}
