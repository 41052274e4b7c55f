import type { LocalDate, LocalTime } from '@/contracts/records';
import type { Recurrence } from '@/contracts/records/recurrence';
import { addDaysToDate, getDayOfMonth, getWeekday } from '@/domain/dates/calendarDates';
import { MINUTES_PER_DAY, toLocalTime, toMinuteOfDay } from '@/domain/dates/wallClock';
import { isOvernightTime, type WorkingHours } from '@/domain/dates/workingHours';
import { getFirstDate, getMonth } from '@/domain/recurrence/recurrenceDates';

import { EVENING_TASK, MORNING_TASK } from './contextWords';
import type { DayPart, Phrase } from './grammar/rule';
import { HALF_DAY_MINUTES } from './grammar/timeRules';
import type { CaptureOptions, ShorthandFields } from './shorthand';

const DAY_PART_TIMES: Record<DayPart, LocalTime> = {
  morning: '09:00',
  afternoon: '14:00',
  evening: '18:00',
  night: '20:00',
};
/** "Tonight at 1" is after midnight. */
const NIGHT_END: LocalTime = '05:00';

/** What the rest of a line, and the list that it is in, say about its time. */
export interface TimeContext {
  line: string;
  /** The day that the line or its heading names. */
  date: LocalDate | undefined;
  dayPart: DayPart | undefined;
  recurrence: Recurrence | undefined;
  isDone: boolean;
  /** The time of the line above. */
  previousTime: LocalTime | undefined;
}

function isOvernight(time: LocalTime, workingHours: WorkingHours | undefined): boolean {
  return workingHours !== undefined && isOvernightTime(time, workingHours);
}

/** True between midnight and the end of working hours that cross it. */
export function isPastMidnight({ timeOfDay, workingHours }: CaptureOptions): boolean {
  return timeOfDay !== undefined && isOvernight(timeOfDay, workingHours);
}

/** True if `time` is over on the current planning day, which can extend past midnight. */
export function hasTimePassed(time: LocalTime, { timeOfDay, workingHours }: CaptureOptions): boolean {
  const toDayMinute = (value: LocalTime): number =>
    toMinuteOfDay(value) + (isOvernight(value, workingHours) ? MINUTES_PER_DAY : 0);
  return timeOfDay !== undefined && toDayMinute(time) < toDayMinute(timeOfDay);
}

/** The morning starts with the working hours, if they start in the morning. */
export function getDayPartTime(dayPart: DayPart, { workingHours }: CaptureOptions): LocalTime {
  const start = workingHours?.start;
  return dayPart === 'morning' && start && start >= NIGHT_END && start < '12:00'
    ? start
    : DAY_PART_TIMES[dayPart];
}

/** The readings of `phrase`, the likelier one first. */
function listReadings(
  phrase: Phrase,
  startTime: LocalTime,
  dayPart: DayPart | undefined,
  line: string,
  options: CaptureOptions,
): LocalTime[] {
  if (!phrase.isMeridiemOpen) return [startTime];
  const minute = toMinuteOfDay(startTime) % HALF_DAY_MINUTES;
  const [amTime, pmTime] = [toLocalTime(minute), toLocalTime(minute + HALF_DAY_MINUTES)];
  if (dayPart)
    return [dayPart === 'morning' || (dayPart === 'night' && amTime < NIGHT_END) ? amTime : pmTime];
  if (amTime < NIGHT_END) {
    const isAheadTonight = isPastMidnight(options) && !hasTimePassed(amTime, options);
    return isAheadTonight ? [pmTime, amTime] : [pmTime];
  }
  if (MORNING_TASK.test(line)) return [amTime];
  if (EVENING_TASK.test(line)) return [pmTime];
  return startTime === amTime ? [amTime, pmTime] : [pmTime, amTime];
}

/** The fields of a time for each of its readings, the applied one first. They have a date if the time moves the day. */
export function resolveTime(
  phrase: Phrase,
  context: TimeContext,
  options: CaptureOptions,
): ShorthandFields[] {
  const { today, listDate = null, workingHours } = options;
  const { line, date, recurrence, isDone, previousTime } = context;
  const dayPart = phrase.dayPart ?? context.dayPart;
  const readings = listReadings(phrase, phrase.fields!.startTime!, dayPart, line, options);
  const baseDate = date ?? (phrase.isFromNow ? today : (listDate ?? today));
  const isLive = baseDate === today && !isDone;

  // A timetable's "9:00 Standup" stays in the morning, and so does a repeat.
  const canSwitch = isLive && !recurrence && !(phrase.start === 0 && /^\d/.test(line));
  const [likelierTime = '', otherTime] = readings;
  const isOtherNext =
    canSwitch && otherTime && hasTimePassed(likelierTime, options) && !hasTimePassed(otherTime, options);
  const isOtherInOrder =
    phrase.start === 0 &&
    previousTime &&
    otherTime &&
    previousTime >= '12:00' &&
    likelierTime < previousTime &&
    previousTime < otherTime;
  if (isOtherNext || isOtherInOrder) readings.reverse();

  return readings.map((startTime) => {
    const fields = { ...phrase.fields, startTime };
    const isAfterMidnight =
      dayPart === 'night' && startTime < NIGHT_END && !isOvernight(startTime, workingHours) && !recurrence;
    const isOver =
      isLive &&
      date === undefined &&
      hasTimePassed(startTime, options) &&
      (!recurrence || getFirstDate(recurrence, today) === today);
    if (isAfterMidnight || isOver) {
      const nextDate = addDaysToDate(baseDate, 1);
      return { ...fields, date: recurrence ? getFirstDate(recurrence, nextDate) : nextDate };
    }
    return phrase.isFromNow && date === undefined && listDate && listDate !== today
      ? { ...fields, date: today }
      : fields;
  });
}

/** Makes the `date` of "5 March every year" the repeat's own, unless it has its days already. */
export function anchorRecurrence(recurrence: Recurrence, date: LocalDate): Recurrence {
  if (recurrence.weekdays ?? recurrence.nthWeekday ?? recurrence.dayOfMonth) return recurrence;
  switch (recurrence.frequency) {
    case 'daily':
      return recurrence;
    case 'weekly':
      return { ...recurrence, weekdays: [getWeekday(date)] };
    case 'monthly':
      return { ...recurrence, dayOfMonth: getDayOfMonth(date) };
    case 'yearly':
      return { ...recurrence, month: getMonth(date), dayOfMonth: getDayOfMonth(date) };
  }
}
