import { useState } from 'react';

import { useNowValue, useTimeZone } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import { getWorkingInterval } from '@/domain/dates/workingHours';
import { useDayRecords } from '@/hooks/store/useRecords';
import { useSettings } from '@/hooks/store/useSettings';
import { isDayClosed } from '@/repositories/reflections';

/**
 * Tomorrow once `today` is closed or its working hours are over, else `today`. While Plan is in view it changes
 * only with `today`, so that the end of the working hours does not replace the day that the user is planning.
 */
export function useDefaultPlanDate(today: LocalDate, isPlanShown: boolean): LocalDate {
  const timeZone = useTimeZone();
  const { workingHours } = useSettings();
  const isClosed = useDayRecords([today], (records) => isDayClosed(records, today));
  const isOver = useNowValue((now) => now >= getWorkingInterval(today, workingHours, timeZone).end);
  const date = isClosed || isOver ? addDaysToDate(today, 1) : today;

  const [shown, setShown] = useState({ today, date, isPlanShown });
  const isStale = shown.today !== today || shown.isPlanShown !== isPlanShown;
  if (isStale) setShown({ today, date, isPlanShown });
  return isStale ? date : shown.date;
}
