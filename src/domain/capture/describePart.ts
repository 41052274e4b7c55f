import type { LocalDate, LocalTime } from '@/contracts/records';
import { formatDate, formatDuration, formatRelativeDate } from '@/domain/dates/formatting';
import { MINUTES_PER_DAY, toLocalTime, toMinuteOfDay } from '@/domain/dates/wallClock';
import { describeRecurrence } from '@/domain/recurrence/describeRecurrence';

import type { ShorthandPart } from './shorthand';

/** "Fri 15 Jan", with the year if it is not this one. */
function formatFullDate(date: LocalDate, today: LocalDate): string {
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** "Tomorrow, Wed 13 Jan" or "Fri 15 Jan". */
function describeDay(date: LocalDate, today: LocalDate): string {
  const relativeDate = formatRelativeDate(date, today);
  const fullDate = formatFullDate(date, today);
  return fullDate.startsWith(relativeDate) ? fullDate : `${relativeDate}, ${fullDate}`;
}

/** The label of a part's chip. */
export function describePart(
  { fields }: ShorthandPart,
  today: LocalDate,
  formatTime: (time: LocalTime) => string,
): string {
  const { date, startTime, estimateMin, recurrence, dueDate, label } = fields;
  if (startTime) {
    const endTime = estimateMin && toLocalTime((toMinuteOfDay(startTime) + estimateMin) % MINUTES_PER_DAY);
    const timeText = endTime ? `${formatTime(startTime)} – ${formatTime(endTime)}` : formatTime(startTime);
    return date ? `${formatFullDate(date, today)} · ${timeText}` : timeText;
  }
  if (date !== undefined) return date === null ? 'Later' : describeDay(date, today);
  if (recurrence) {
    const endText = recurrence.endDate ? ` until ${formatFullDate(recurrence.endDate, today)}` : '';
    return describeRecurrence(recurrence) + endText;
  }
  if (dueDate) return `Due ${formatFullDate(dueDate, today)}`;
  if (estimateMin) return formatDuration(estimateMin);
  return label ?? 'Priority';
}
