import type { LocalDate, Task, Timebox } from '@/contracts/records';
import type { CalendarEvent } from '@/domain/calendar/calendarEvents';
import { getDurationMinutes, type Interval } from '@/domain/dates/intervals';
import type { PaletteColor } from '@/domain/palette';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import { getSittingMinutes, getTypedEstimateMinutes } from '@/domain/tasks/taskLength';

export type UpcomingItem =
  | { kind: 'task'; id: string; task: Task; isStarred: boolean }
  | { kind: 'deadline'; id: string; task: Task }
  | { kind: 'timebox'; id: string; timebox: Timebox }
  | { kind: 'event'; id: string; event: CalendarEvent };

export interface LoadSegment {
  color: PaletteColor;
  minutes: number;
}

export interface UpcomingDay {
  date: LocalDate;
  /** All-day events and deadlines, then what has a time, then the other tasks. */
  items: UpcomingItem[];
  /** The time that the day holds, by colour. A task without a timebox or an estimate adds none. */
  load: LoadSegment[];
}

export interface DaySources {
  date: LocalDate;
  interval: Interval;
  /** In list order, without the dropped ones. */
  tasks: readonly Task[];
  priorityTaskIds: readonly string[];
  /** In order of start. */
  timeboxes: readonly Timebox[];
  dueTasks: readonly Task[];
  events: readonly CalendarEvent[];
}

function sumByColor(segments: readonly LoadSegment[]): LoadSegment[] {
  const minutesByColor = new Map<PaletteColor, number>();
  for (const { color, minutes } of segments)
    minutesByColor.set(color, (minutesByColor.get(color) ?? 0) + minutes);
  return [...minutesByColor].map(([color, minutes]) => ({ color, minutes }));
}

export function buildUpcomingDay(sources: DaySources): UpcomingDay {
  const { date, interval, tasks, priorityTaskIds, timeboxes, dueTasks, events } = sources;
  const untimedTasks = new Map(tasks.map((task) => [task.id, task]));
  const tasksById = new Map(untimedTasks);
  const timedItems: { start: number; item: UpcomingItem }[] = [];
  const allDayItems: UpcomingItem[] = [];
  const segments: LoadSegment[] = [];

  function createTaskItem(task: Task): UpcomingItem {
    return { kind: 'task', id: task.id, task, isStarred: priorityTaskIds.includes(task.id) };
  }

  for (const timebox of timeboxes) {
    const { id, start, taskId, title } = timebox;
    const task = taskId ? tasksById.get(taskId) : undefined;
    const { color } = getTaskAppearance(task ?? { title: title ?? '' });
    segments.push({ color, minutes: getDurationMinutes(timebox) });
    if (!taskId) timedItems.push({ start, item: { kind: 'timebox', id, timebox } });
    // A task with several timeboxes is listed once, at the first.
    else if (task && untimedTasks.delete(taskId)) timedItems.push({ start, item: createTaskItem(task) });
  }
  for (const event of events) {
    const item = { kind: 'event', id: event.id, event } as const;
    if (event.isAllDay) {
      allDayItems.push(item);
      continue;
    }
    timedItems.push({ start: event.start, item });
    const partInDay = {
      start: Math.max(event.start, interval.start),
      end: Math.min(event.end, interval.end),
    };
    if (event.isBusy) segments.push({ color: 'slate', minutes: getDurationMinutes(partInDay) });
  }
  for (const task of untimedTasks.values()) {
    if (getTypedEstimateMinutes(task))
      segments.push({ color: getTaskAppearance(task).color, minutes: getSittingMinutes(task) });
  }

  const items = [
    ...allDayItems,
    ...dueTasks.map((task): UpcomingItem => ({ kind: 'deadline', id: task.id, task })),
    ...timedItems.sort((first, second) => first.start - second.start).map(({ item }) => item),
    ...[...untimedTasks.values()].map(createTaskItem),
  ];
  return { date, items, load: sumByColor(segments) };
}
