import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useSyncExternalStore } from 'react';

import { useWorkspace } from '@/context/AccountContext';
import { useIs24HourClock, useTimeZone, useToday } from '@/context/TimeContext';
import type { Instant } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import { getInstant } from '@/domain/dates/wallClock';
import { createInsightRequest, shouldGenerateInsight } from '@/domain/insights/insightRequests';
import { addPeriods, getComparedRanges, getPeriod, type Period } from '@/domain/insights/periods';
import { useInsightQueryOptions } from '@/hooks/pro/useInsightQueryOptions';
import { useHistoryRecords } from '@/hooks/store/useRecords';
import { useSyncStatusValue } from '@/hooks/store/useSyncStatus';
import { getInsight } from '@/repositories/insights';
import { getStatistics } from '@/repositories/statistics';

function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

/** Generates the insight of a day that has been closed, and last week's from Monday on. It needs Pro and the history. */
export function useInsightsEffect(): void {
  const { records } = useWorkspace();
  const queryClient = useQueryClient();
  const getQueryOptions = useInsightQueryOptions();
  const today = useToday();
  const timeZone = useTimeZone();
  const is24HourClock = useIs24HourClock();
  const isOnline = useIsOnline();
  const lastSyncedAt = useSyncStatusValue((status) => status.lastSyncedAt);

  const yesterday = addDaysToDate(today, -1);
  const todayClosedAt = useHistoryRecords((reader) => reader.getRecord('dayPlan', today)?.closedAt);
  const yesterdayClosedAt = useHistoryRecords((reader) => reader.getRecord('dayPlan', yesterday)?.closedAt);
  // Before the day's first sync, this device may lack another's sessions and insights.
  const midnight = useMemo(() => getInstant(today, 0, timeZone), [today, timeZone]);
  const canGenerate = isOnline && (lastSyncedAt ?? 0) >= midnight;

  /** An insight from after `endedAt` is kept; InsightCard updates it when its period is opened. */
  const generateInsight = useEffectEvent((period: Period, endedAt: Instant) => {
    const insight = getInsight(records, period);
    if (insight && insight.createdAt >= endedAt) return;
    const { range, previousRange } = getComparedRanges(period, today, timeZone);
    const statistics = getStatistics(records, range);
    const request = createInsightRequest(
      period,
      statistics,
      getStatistics(records, previousRange),
      is24HourClock,
    );
    if (shouldGenerateInsight(insight, request.figures)) {
      void queryClient.prefetchQuery(getQueryOptions(request));
    }
  });

  useEffect(() => {
    if (canGenerate && todayClosedAt) generateInsight(getPeriod('day', today), todayClosedAt);
  }, [canGenerate, records, today, todayClosedAt]);

  useEffect(() => {
    if (canGenerate && yesterdayClosedAt) generateInsight(getPeriod('day', yesterday), yesterdayClosedAt);
  }, [canGenerate, records, yesterday, yesterdayClosedAt]);

  useEffect(() => {
    if (!canGenerate) return;
    const thisWeek = getPeriod('week', today);
    generateInsight(addPeriods(thisWeek, -1), getInstant(thisWeek.start, 0, timeZone));
  }, [canGenerate, records, today, timeZone]);
}
