import { isProActive, type Entitlement } from '@/contracts/entitlement';
import type { Habit, Instant, LocalDate, Task } from '@/contracts/records';
import { addDaysToDate, listDates } from '@/domain/dates/calendarDates';
import { formatDate, formatLocalTime } from '@/domain/dates/formatting';
import { isOverlapping, type Interval } from '@/domain/dates/intervals';
import { getPlanningDateBounds } from '@/domain/dates/planningDate';
import { getLocalTime } from '@/domain/dates/wallClock';
import type { WorkingHours } from '@/domain/dates/workingHours';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import { getCurrentOrNextTimebox } from '@/domain/timeboxes/currentTimebox';
import type { TitledTimebox } from '@/domain/timeboxes/timeboxTitle';

import { LOCKED_NOTICE, OPEN_APP_NOTICE } from './widgetNotices';
import type { DayContent, WidgetEntry, WidgetSnapshot } from './widgetSnapshot';

/** The number of days for which the widget is correct without the app being opened. */
export const SNAPSHOT_DAY_COUNT = 3;

export interface WidgetSnapshotInput {
  today: LocalDate;
  timeZone: string;
  workingHours: WorkingHours;
  is24HourClock: boolean;
  entitlement: Entitlement | null;
  /** Those that overlap `getSnapshotInterval`. */
  timeboxes: readonly TitledTimebox[];
  /** The first open task of each date that has one. */
  topTasks: readonly Task[];
  habits: readonly Habit[];
  /** The habits that are checked on `today`. */
  checkedHabitIds: readonly string[];
}

export function getSnapshotInterval(
  today: LocalDate,
  workingHours: WorkingHours,
  timeZone: string,
): Interval {
  const lastDate = addDaysToDate(today, SNAPSHOT_DAY_COUNT - 1);
  return {
    start: getPlanningDateBounds(today, workingHours, timeZone).start,
    end: getPlanningDateBounds(lastDate, workingHours, timeZone).end,
  };
}

export function buildWidgetSnapshot(input: WidgetSnapshotInput): WidgetSnapshot {
  const { today, workingHours, timeZone, entitlement } = input;
  const { start, end } = getSnapshotInterval(today, workingHours, timeZone);
  const entries = [
    ...listDates(today, SNAPSHOT_DAY_COUNT).flatMap((date) => buildDayEntries(date, input)),
    { start: end, content: OPEN_APP_NOTICE },
  ];
  const [firstEntry, ...laterEntries] = entries.filter((entry) => isProActive(entitlement, entry.start));
  if (!firstEntry) return [{ start, content: LOCKED_NOTICE }];
  const expiryEntries = entitlement?.expiresAt
    ? [{ start: entitlement.expiresAt, content: LOCKED_NOTICE }]
    : [];
  return [firstEntry, ...laterEntries, ...expiryEntries];
}

/** One entry at the start of the planning day, and one wherever a timebox starts or ends. */
function buildDayEntries(date: LocalDate, input: WidgetSnapshotInput): WidgetEntry[] {
  const day = getPlanningDateBounds(date, input.workingHours, input.timeZone);
  const timeboxes = input.timeboxes.filter((timebox) => isOverlapping(timebox, day));
  const boundaries = timeboxes
    .flatMap(({ start, end }) => [start, end])
    .filter((instant) => instant > day.start && instant < day.end);
  const topTask = input.topTasks.find((task) => task.date === date);
  const sharedContent = {
    kind: 'day' as const,
    dateLabel: formatDate(date, 'EEE d MMM'),
    ...buildHabitContent(input.habits, date === input.today ? input.checkedHabitIds : []),
    captureUrl: 'tidebox://capture',
  };

  return [...new Set([day.start, ...boundaries])]
    .sort((first, second) => first - second)
    .map((start) => ({
      start,
      content: { ...sharedContent, headline: buildHeadline(timeboxes, topTask, start, input) },
    }));
}

function buildHabitContent(
  habits: readonly Habit[],
  checkedHabitIds: readonly string[],
): Pick<DayContent, 'habitSummary' | 'habitHint' | 'habits' | 'habitsUrl'> {
  const rows = habits.map(({ id, name, color }) => ({
    name,
    color,
    isChecked: checkedHabitIds.includes(id),
  }));
  const checkedRows = rows.filter(({ isChecked }) => isChecked);
  return {
    habitSummary: rows.length === 0 ? 'No habits yet' : `Habits · ${checkedRows.length} of ${rows.length}`,
    habitHint: 'Add your first habit',
    // A small widget shows only the first rows.
    habits: [...rows.filter(({ isChecked }) => !isChecked), ...checkedRows],
    habitsUrl: 'tidebox://habits',
  };
}

/** Uses clock times, because a widget cannot keep a countdown current. */
function buildHeadline(
  dayTimeboxes: readonly TitledTimebox[],
  topTask: Task | undefined,
  now: Instant,
  { timeZone, is24HourClock }: WidgetSnapshotInput,
): DayContent['headline'] {
  const timebox = getCurrentOrNextTimebox(dayTimeboxes, now);
  if (!timebox && topTask) {
    return {
      label: 'Anytime',
      title: topTask.title,
      url: 'tidebox://today',
      appearance: getTaskAppearance(topTask),
    };
  }
  if (dayTimeboxes.length === 0) {
    return { label: 'Nothing planned', title: 'Plan your day', url: 'tidebox://plan' };
  }
  if (!timebox) {
    return { label: 'Nothing more planned', title: 'Open Retrospect', url: 'tidebox://retrospect' };
  }

  const isCurrent = timebox.start <= now;
  const time = formatLocalTime(
    getLocalTime(isCurrent ? timebox.end : timebox.start, timeZone),
    is24HourClock,
  );
  return {
    label: isCurrent ? `Now, until ${time}` : `Next, at ${time}`,
    title: timebox.title,
    url: `tidebox://today?timeboxId=${timebox.id}`,
    appearance: getTaskAppearance(timebox),
  };
}
