import { useEffect, useRef } from 'react';
import { shallow } from 'zustand/shallow';

import { useWorkspace } from '@/context/AccountContext';
import { useScreenSnapshot } from '@/context/ScreenActivityContext';
import type { LocalDate } from '@/contracts/records';
import type { DayReader, LaunchReader, RecordReader, RecordStore } from '@/storage/records/RecordStore';

interface Selection<Result> {
  select: (records: RecordStore) => Result;
  records: RecordStore;
  revision: number;
  result: Result;
}

/** `shallow` alone would copy each array into a Map, and a list can hold thousands of records. */
function isShallowEqual(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (!Array.isArray(first) || !Array.isArray(second)) return shallow(first, second);
  return first.length === second.length && first.every((item, index) => Object.is(item, second[index]));
}

/**
 * Re-renders when the result changes by shallow comparison. Wrap a `select` that builds nested objects in
 * `useDeepSelector`.
 */
function useStoreSelector<Result>(select: (records: RecordStore) => Result): Result {
  const { records } = useWorkspace();
  const selectionRef = useRef<Selection<Result>>(undefined);

  // React reads a snapshot on a write, in each render and again after it, and `select` needs to run only once.
  return useScreenSnapshot(records.subscribe, () => {
    const previous = selectionRef.current;
    const revision = records.getRevision();
    if (previous?.select === select && previous.records === records && previous.revision === revision) {
      return previous.result;
    }
    const nextResult = select(records);
    const result = previous && isShallowEqual(previous.result, nextResult) ? previous.result : nextResult;
    selectionRef.current = { select, records, revision, result };
    return result;
  });
}

/** Reads what is loaded before the first screen: the settings, routines and habits, or a record by id. */
export function useRecords<Result>(select: (records: LaunchReader) => Result): Result {
  return useStoreSelector(select);
}

/** Loads `dates` ahead of the history, and returns null until they are loaded. */
export function useDayRecords<Result>(
  dates: readonly LocalDate[],
  select: (records: DayReader) => Result,
): Result | null {
  const store = useWorkspace().records;
  // A string dependency, so that callers need not memoize `dates`.
  const joinedDates = dates.join();
  useEffect(() => {
    if (joinedDates !== '') joinedDates.split(',').forEach((date) => void store.loadDay(date));
  }, [store, joinedDates]);
  return useStoreSelector((records) =>
    dates.every((date) => records.isDayLoaded(date)) ? select(records) : null,
  );
}

/** Returns null until every record is loaded. */
export function useHistoryRecords<Result>(select: (records: RecordReader) => Result): Result | null {
  return useStoreSelector((records) => (records.isHistoryLoaded() ? select(records) : null));
}

/** Reads the records loaded so far. Use it only where an incomplete result is better than none. */
export function usePartialRecords<Result>(select: (records: RecordReader) => Result): Result {
  return useStoreSelector(select);
}

/** Loads `dates` ahead of the history. */
export function useAreDaysLoaded(dates: readonly LocalDate[]): boolean {
  return useDayRecords(dates, () => true) !== null;
}

export function useIsHistoryLoaded(): boolean {
  return useHistoryRecords(() => true) !== null;
}
