import type { LocalDate, LocalTime } from '@/contracts/records';

import { addDaysToDate } from '../dates/calendarDates';
import { getPlanningInstant } from '../dates/planningDate';
import type { LocalNotification } from './LocalNotification';
import type { NotificationSources } from './NotificationSources';

const MAX_LISTED_TITLE_COUNT = 3;

type ReminderContent = Pick<LocalNotification, 'id' | 'title' | 'body' | 'link'>;

/** It opens the plan of the day after `date`. */
function getPlanContent(date: LocalDate, sources: NotificationSources): ReminderContent | null {
  const nextDate = addDaysToDate(date, 1);
  if (!sources.settings.planReminderOn || sources.plannedDates.includes(nextDate)) return null;
  return {
    id: `plan-${date}`,
    title: 'Plan tomorrow',
    body: 'A few minutes now, and tomorrow starts with a plan.',
    link: `plan?date=${nextDate}`,
  };
}

function getDayStartContent(date: LocalDate, sources: NotificationSources): ReminderContent | null {
  const hasPlan = sources.plannedDates.includes(date) || sources.partlyPlannedDates.includes(date);
  if (!sources.settings.dayStartReminderOn || hasPlan) return null;
  return {
    id: `day-start-${date}`,
    title: 'Today has no plan yet',
    body: 'Pick what matters and give it a time.',
    link: `plan?date=${date}`,
  };
}

/** It opens Plan while a due task is on another day, because Plan offers that task. */
function getDeadlineContent(date: LocalDate, sources: NotificationSources): ReminderContent | null {
  const tasks = sources.deadlineTasks.filter(({ dueDate }) => dueDate === date);
  if (!sources.settings.deadlineReminderOn || tasks.length === 0) return null;
  const titles = tasks.slice(0, MAX_LISTED_TITLE_COUNT).map(({ title }) => title);
  const otherCount = tasks.length - titles.length;
  const isEveryTaskOnDate = tasks.every((task) => task.date === date);
  return {
    id: `deadline-${date}`,
    title: 'Due today',
    body: [...titles, ...(otherCount > 0 ? [`${otherCount} more`] : [])].join(' · '),
    link: isEveryTaskOnDate ? `today?date=${date}` : `plan?date=${date}&step=brainstorm`,
  };
}

/** The plan, day start and deadline reminders that fire during the planning date `date`. */
export function listDayReminders(date: LocalDate, sources: NotificationSources): LocalNotification[] {
  const { planReminderTime, workingHours } = sources.settings;

  function createReminder(content: ReminderContent | null, time: LocalTime): LocalNotification | null {
    if (!content) return null;
    const fireAt = getPlanningInstant(date, time, workingHours, sources.timeZone);
    return { ...content, channel: 'reminders', fireAt };
  }

  return [
    createReminder(getPlanContent(date, sources), planReminderTime),
    createReminder(getDayStartContent(date, sources), workingHours.start),
    createReminder(getDeadlineContent(date, sources), workingHours.start),
  ].filter((reminder) => reminder !== null);
}
