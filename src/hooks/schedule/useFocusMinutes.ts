import { useTimeZone } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { sumFocusMinutes } from '@/domain/focus/focusSessions';
import { useDayRecords } from '@/hooks/store/useRecords';
import { listDaySessions } from '@/repositories/focusSessions';

/** 0 until `date` is loaded. */
export function useFocusMinutes(date: LocalDate): number {
  const timeZone = useTimeZone();
  return useDayRecords([date], (records) => sumFocusMinutes(listDaySessions(records, date, timeZone))) ?? 0;
}
