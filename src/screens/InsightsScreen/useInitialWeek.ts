import { useMemo } from 'react';

import { useTimeZone, useToday } from '@/context/TimeContext';
import { addPeriods, getComparedRanges, getPeriod, type Period } from '@/domain/insights/periods';
import { useHistoryRecords } from '@/hooks/store/useRecords';
import { findLatestTitledWeekStart } from '@/repositories/insights';

import { useStatistics } from './useStatistics';

/** The latest week that has a title. Without one: last week if it is about to get one, else this week. */
export function useInitialWeek(): Period {
  const today = useToday();
  const timeZone = useTimeZone();
  const lastWeek = useMemo(() => addPeriods(getPeriod('week', today), -1), [today]);
  const { range } = useMemo(() => getComparedRanges(lastWeek, today, timeZone), [lastWeek, today, timeZone]);
  const hasLastWeekSessions = (useStatistics(range)?.sessionCount ?? 0) > 0;
  const titledWeekStart = useHistoryRecords((records) => findLatestTitledWeekStart(records, today));
  return getPeriod('week', titledWeekStart ?? (hasLastWeekSessions ? lastWeek.start : today));
}
