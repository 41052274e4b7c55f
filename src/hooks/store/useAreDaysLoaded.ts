import { useEffect } from 'react';

import { useWorkspace } from '@/context/AccountContext';
import type { LocalDate } from '@/contracts/records';

import { useRecords } from './useRecords';

/** Loads `dates` ahead of the history. `dates` must be memoized. */
export function useAreDaysLoaded(dates: readonly LocalDate[]): boolean {
  const { records } = useWorkspace();
  useEffect(() => {
    dates.forEach((date) => void records.loadDay(date));
  }, [records, dates]);
  return useRecords((reader) => dates.every((date) => reader.isDayLoaded(date)));
}
