import type { Recurrence } from '@/contracts/records/recurrence';
import { formatDate } from '@/domain/dates/formatting';
import { formatDays } from '@/domain/routines/routineDays';
import { formatCount } from '@/domain/text/formatCount';

export const PERIOD_NAMES = { daily: 'day', weekly: 'week', monthly: 'month', yearly: 'year' } as const;

/** A leap year, so that every day of the year exists. */
const SAMPLE_YEAR = 2024;

function formatOrdinal(count: number): string {
  return formatDate(`${SAMPLE_YEAR}-01-${String(count).padStart(2, '0')}`, 'do');
}

/** "Mon, Thu", "the 31st", "the last Fri" or "3 Mar". Undefined if the days follow the first date. */
export function describeDays({
  frequency,
  weekdays,
  dayOfMonth,
  nthWeekday,
  month,
}: Recurrence): string | undefined {
  if (frequency === 'weekly' && weekdays) return formatDays(weekdays);
  if (frequency === 'monthly' && nthWeekday) {
    const { ordinal, weekday } = nthWeekday;
    return `the ${ordinal === -1 ? 'last' : formatOrdinal(ordinal)} ${formatDays([weekday])}`;
  }
  if (frequency === 'monthly' && dayOfMonth) return `the ${formatOrdinal(dayOfMonth)}`;
  if (frequency === 'yearly' && dayOfMonth && month) {
    return `${dayOfMonth} ${formatDate(`${SAMPLE_YEAR}-${String(month).padStart(2, '0')}-01`, 'MMM')}`;
  }
  return undefined;
}

/** "Mon, Thu, Sat", "Every 2 weeks", "Every month on the 1st" or "3 days after it’s done". It omits `endDate`. */
export function describeRecurrence(recurrence: Recurrence): string {
  const { frequency, interval, weekdays = [], isAfterDone } = recurrence;
  const periodName = PERIOD_NAMES[frequency];
  if (isAfterDone) return `${formatCount(interval, periodName)} after it’s done`;
  const days = describeDays(recurrence);
  if (days && frequency === 'weekly' && interval === 1) return weekdays.length === 1 ? `Every ${days}` : days;
  const period = `Every ${interval === 1 ? periodName : formatCount(interval, periodName)}`;
  return days ? `${period} on ${days.replace(/^(Week|Every)/, (word) => word.toLowerCase())}` : period;
}
