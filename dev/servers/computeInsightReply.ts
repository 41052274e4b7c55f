import { insightRequestSchema, type InsightFigures } from '@/contracts/insightProtocol';
import { formatDuration, formatLocalTime } from '@/domain/dates/formatting';
import { toLocalTime } from '@/domain/dates/wallClock';

const dataSchema = insightRequestSchema.omit({ periodStart: true });

function getTimeOfDayName(hour: number): string {
  if (hour < 5 || hour >= 22) return 'Night';
  if (hour < 12) return 'Morning';
  return hour < 17 ? 'Afternoon' : 'Evening';
}

function getTitleNoun({
  plannedCount,
  doneCount,
  focusMinutes,
  previousFocusMinutes,
}: InsightFigures): string {
  if (doneCount > 0 && doneCount >= plannedCount * 0.7) return 'Finisher';
  return focusMinutes > previousFocusMinutes ? 'Climber' : 'Regular';
}

export function computeInsightReply(data: unknown): object {
  const { period, figures, is24HourClock } = dataSchema.parse(data);
  const peakHour = figures.focusMinutesByHour.indexOf(Math.max(...figures.focusMinutesByHour));
  const peakTime = formatLocalTime(toLocalTime(peakHour * 60), is24HourClock);
  const overrunMinutes = figures.actualMin - figures.estimatedMinutes;
  const suggestion =
    overrunMinutes > 0
      ? `Tasks ran ${formatDuration(overrunMinutes)} past their estimates, so leave them a little more room.`
      : 'Keep that hour for hard tasks.';
  const text = `You focused for ${formatDuration(figures.focusMinutes)}, most of all around ${peakTime}. ${suggestion}`;
  return period === 'week'
    ? { text, title: `The ${getTimeOfDayName(peakHour)} ${getTitleNoun(figures)}` }
    : { text };
}
