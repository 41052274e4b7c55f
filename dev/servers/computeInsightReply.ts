import { insightRequestSchema, type InsightFigures } from '@/contracts/insightProtocol';
import { formatDuration, formatLocalTime } from '@/domain/dates/formatting';
import { toLocalTime } from '@/domain/dates/wallClock';
import { getPeakIndex } from '@/domain/statistics/chartValues';

const dataSchema = insightRequestSchema.omit({ periodStart: true });

function getTimeOfDayName(hour: number): string {
  if (hour < 5 || hour >= 22) return 'Night';
  if (hour < 12) return 'Morning';
  return hour < 17 ? 'Afternoon' : 'Evening';
}

function getTitleNoun({ plannedCount, doneCount, focusMin, previousFocusMin }: InsightFigures): string {
  if (doneCount > 0 && doneCount >= plannedCount * 0.7) return 'Finisher';
  return focusMin > previousFocusMin ? 'Climber' : 'Regular';
}

export function computeInsightReply(data: unknown): object {
  const { period, figures, uses24HourClock } = dataSchema.parse(data);
  const peakHour = getPeakIndex(figures.focusMinByHour);
  const peakTime = formatLocalTime(toLocalTime(peakHour * 60), uses24HourClock);
  const overrunMin = figures.actualMin - figures.estimatedMin;
  const suggestion =
    overrunMin > 0
      ? `Tasks ran ${formatDuration(overrunMin)} past their estimates, so leave them a little more room.`
      : 'Keep that hour for hard tasks.';
  const text = `You focused for ${formatDuration(figures.focusMin)}, most of all around ${peakTime}. ${suggestion}`;
  return period === 'week'
    ? { text, title: `The ${getTimeOfDayName(peakHour)} ${getTitleNoun(figures)}` }
    : { text };
}
