import { useNowValue, useTimeZone } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { addRunningFocus, sumFocusMinutes } from '@/domain/focus/focusSessions';
import { useDayRecords } from '@/hooks/store/useRecords';
import { listDaySessions } from '@/repositories/focusSessions';

/** 0 until `date` is loaded. */
export function useFocusMinutes(date: LocalDate): number {
  const timeZone = useTimeZone();
  const sessions = useDayRecords([date], (records) => listDaySessions(records, date, timeZone)) ?? [];
  return useNowValue((now) => sumFocusMinutes(sessions.map((session) => addRunningFocus(session, now))));
}
