import { useEffect, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useWorkspace } from '@/context/AccountContext';
import type { LocalDate } from '@/contracts/records';
import type { RecordReader } from '@/storage/records/RecordStore';

/**
 * Re-renders when the result changes by shallow comparison. `select` must therefore return a primitive, an
 * entity, or a flat array or object of those; derive anything deeper with `useMemo`.
 */
export function useRecords<Result>(select: (records: RecordReader) => Result): Result {
  const { records } = useWorkspace();
  const selectStable = useShallow(select);
  return useSyncExternalStore(records.subscribe, () => selectStable(records));
}

export function useIsHistoryLoaded(): boolean {
  return useRecords((records) => records.isHistoryLoaded());
}

/** Loads `date` ahead of the history. */
export function useIsDayLoaded(date: LocalDate): boolean {
  const { records } = useWorkspace();
  useEffect(() => {
    void records.loadDay(date);
  }, [records, date]);
  return useRecords((reader) => reader.isDayLoaded(date));
}
