import { formatDuration } from '../dates/formatting';

/** "+1h 5m", "−3" or "No change". */
export function formatChange(change: number, formatAmount: (amount: number) => string = String): string {
  if (change === 0) return 'No change';
  return `${change > 0 ? '+' : '−'}${formatAmount(Math.abs(change))}`;
}

/** "09" or "9am", for a chart axis. */
export function formatAxisHour(hour: number, is24HourClock: boolean): string {
  return is24HourClock ? String(hour).padStart(2, '0') : `${hour % 12 || 12}${hour < 12 ? 'am' : 'pm'}`;
}

const ESTIMATE_TOLERANCE = 0.05;

export function describeEstimateError(estimatedMinutes: number, actualMin: number): string {
  const errorMinutes = Math.abs(actualMin - estimatedMinutes);
  if (errorMinutes <= estimatedMinutes * ESTIMATE_TOLERANCE) return 'Your estimates were spot on';
  return `Tasks took ${formatDuration(errorMinutes)} ${actualMin > estimatedMinutes ? 'longer' : 'less'} than you estimated`;
}
