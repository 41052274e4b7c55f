import type { InsightFigures } from '@/contracts/insightProtocol';

import type { Period } from './periods';

export function getInsightId({ unit, start }: Period): string {
  return `${unit}_${start}`;
}

/** Covers the totals only, so that a change of time zone, which shifts the hours, outdates no insight. */
export function getFiguresKey(figures: InsightFigures): string {
  const { focusMin, sessionCount, plannedCount, doneCount, estimatedMin, actualMin } = figures;
  return [focusMin, sessionCount, plannedCount, doneCount, estimatedMin, actualMin].join(':');
}
