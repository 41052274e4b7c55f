import { RECORD_RULES } from '@/contracts/recordRules';
import type { InsightFigures, InsightRequest, InsightResponse } from '@/contracts/insightProtocol';
import type { Insight, Instant, RecordFields } from '@/contracts/records';

import type { Statistics } from '../statistics/statistics';
import type { Period } from './periods';

export function getInsightId({ unit, start }: Period): string {
  return RECORD_RULES.insight.getId(unit, start);
}

/** Covers the totals only, so that a change of time zone, which shifts the hours, outdates no insight. */
export function getFiguresKey(figures: InsightFigures): string {
  const { focusMinutes, sessionCount, plannedCount, doneCount, estimatedMinutes, actualMin } = figures;
  return [focusMinutes, sessionCount, plannedCount, doneCount, estimatedMinutes, actualMin].join(':');
}

/** Omits `taskTimes`, which holds task titles. */
export function createInsightRequest(
  period: Period,
  { taskTimes: _taskTimes, droppedCount: _droppedCount, ...figures }: Statistics,
  previousStatistics: Statistics,
  is24HourClock: boolean,
): InsightRequest {
  return {
    period: period.unit,
    periodStart: period.start,
    figures: { ...figures, previousFocusMinutes: previousStatistics.focusMinutes },
    is24HourClock,
  };
}

/** True if the period has a session and its stored `insight` is missing or outdated. */
export function shouldGenerateInsight(insight: Insight | undefined, figures: InsightFigures): boolean {
  return figures.sessionCount > 0 && insight?.figuresKey !== getFiguresKey(figures);
}

export function createInsightRecord(
  { period, periodStart, figures }: InsightRequest,
  { text, title }: InsightResponse,
  createdAt: Instant,
): { type: 'insight'; id: string; fields: RecordFields<'insight'> } {
  return {
    type: 'insight',
    id: getInsightId({ unit: period, start: periodStart }),
    fields: {
      period,
      periodStart,
      text,
      title: title ?? null,
      figuresKey: getFiguresKey(figures),
      createdAt,
    },
  };
}
