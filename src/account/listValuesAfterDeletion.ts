import type { Instant } from '@/contracts/records';
import { getLocalDate } from '@/domain/dates/wallClock';
import { reflectionDraftsValue } from '@/repositories/reflections';
import { timerValue } from '@/repositories/timers';
import {
  changeTimesValue,
  type LocalValueEntries,
  type PersistentValueStore,
} from '@/storage/values/createLocalValueStore';

import { listBlockListEntries } from './blockListEntries';

/**
 * The local values that outlive Delete data on another device: the block list, and those set since `deletedAt`,
 * which is in this device's time. An earlier timer or an earlier day's draft would write a deleted record again.
 */
export function listValuesAfterDeletion(
  values: PersistentValueStore,
  deletedAt: Instant,
  timeZone: string,
): LocalValueEntries {
  const changeTimes = values.getValue(changeTimesValue);
  const isChangedSince = (key: string): boolean => (changeTimes[key] ?? 0) > deletedAt;
  const timer = values.getValue(timerValue);
  const deletionDate = getLocalDate(deletedAt, timeZone);
  const laterDrafts = Object.entries(values.getValue(reflectionDraftsValue)).filter(
    ([date]) => isChangedSince(reflectionDraftsValue.key) && date >= deletionDate,
  );

  const valuesByKey = new Map([
    ...values.listEntries().filter(([key]) => isChangedSince(key)),
    ...listBlockListEntries(values),
  ]);
  valuesByKey.set(changeTimesValue.key, changeTimes);
  valuesByKey.set(timerValue.key, timer && timer.startedAt > deletedAt ? timer : null);
  valuesByKey.set(reflectionDraftsValue.key, Object.fromEntries(laterDrafts));
  return [...valuesByKey];
}
