import { useEffect } from 'react';

import type { LocalDate } from '@/contracts/records';
import type { BusyInterval } from '@/domain/scheduling/busyIntervals';
import { useBusyIntervals } from '@/hooks/schedule/useDaySchedule';
import { useIsDayLoaded } from '@/hooks/store/useRecords';

interface BusyIntervalsReaderProps {
  date: LocalDate;
  busyIntervalsByDate: Map<LocalDate, readonly BusyInterval[]>;
}

/** Keeps the entry of `date` current. It is a component because one paste can name any number of days. */
export function BusyIntervalsReader({ date, busyIntervalsByDate }: BusyIntervalsReaderProps): null {
  useIsDayLoaded(date);
  const busyIntervals = useBusyIntervals(date);
  useEffect(() => {
    busyIntervalsByDate.set(date, busyIntervals);
    return () => void busyIntervalsByDate.delete(date);
  }, [date, busyIntervals, busyIntervalsByDate]);
  return null;
}
