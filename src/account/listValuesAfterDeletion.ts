import type { Instant } from '@/contracts/records';
import { getLocalDate } from '@/domain/dates/wallClock';
import { reflectionDraftsValue } from '@/repositories/reflections';
import { timerValue } from '@/repositories/timers';
import type { LocalValueEntries, PersistentValueStore } from '@/storage/values/createLocalValueStore';

/**
 * The local values that outlive Delete data on another device. An earlier timer or reflection draft would
 * write a deleted record again, so those are dropped. `deletedAt` is in this device's time.
 */
export function listValuesAfterDeletion(
  values: PersistentValueStore,
  deletedAt: Instant,
  timeZone: string,
): LocalValueEntries {
  const timer = values.getValue(timerValue);
  const deletionDate = getLocalDate(deletedAt, timeZone);
  const laterDrafts = Object.entries(values.getValue(reflectionDraftsValue)).filter(
    ([date]) => date > deletionDate,
  );

  const valuesByKey = new Map(values.listEntries());
  valuesByKey.set(timerValue.key, timer && timer.startedAt > deletedAt ? timer : null);
  valuesByKey.set(reflectionDraftsValue.key, Object.fromEntries(laterDrafts));
  return [...valuesByKey];
}
