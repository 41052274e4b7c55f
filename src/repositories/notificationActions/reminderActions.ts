import type { Instant, LocalDate } from '@/contracts/records';
import { getPlanningDate } from '@/domain/dates/planningDate';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import type { LocalNotification, NotificationSubject } from '@/domain/reminders/LocalNotification';
import { SNOOZE_MINUTES, type NotificationAction } from '@/domain/reminders/notificationActions';
import { listRoutineOccurrences } from '@/domain/routines/routineOccurrences';
import { formatTaskNames } from '@/domain/tasks/taskMessages';
import type { Timer } from '@/domain/timers/timer';

import { getFocusTarget } from '../focusTarget';
import { snoozesValue } from '../reminderSources';
import { listDayRuns } from '../routines';
import { getSettings } from '../settings';
import { checkTimebox } from '../timeboxChecks';
import { listTitledTimeboxes } from '../timeboxDetails';
import { startFocusSession, startRoutineRun, timerValue } from '../timers';
import type { WriteContext } from '../WriteContext';
import type { ActionResult } from './ActionResult';

const MAX_SNOOZE_COUNT = 20;
const TIMER_CONFLICT_MESSAGE = 'Another timer is still going';

function getActiveTimer({ localValues }: WriteContext): Timer | null {
  const timer = localValues.getValue(timerValue);
  return timer?.endedAt === null ? timer : null;
}

function getPlanningDateAt({ records, clock }: WriteContext, instant: Instant): LocalDate {
  return getPlanningDate(instant, getSettings(records).workingHours, clock.getTimeZone());
}

function snoozeReminder(context: WriteContext, notificationId: string, subjectStart: Instant): ActionResult {
  const { localValues, clock } = context;
  const snooze = { notificationId, subjectStart, fireAt: clock.getNow() + SNOOZE_MINUTES * MINUTE_MS };
  const others = localValues
    .getValue(snoozesValue)
    .filter((other) => other.notificationId !== notificationId);
  localValues.setValue(snoozesValue, [...others, snooze].slice(-MAX_SNOOZE_COUNT));
  return { message: `Snoozed for ${SNOOZE_MINUTES} minutes` };
}

function startTimebox(context: WriteContext, timeboxId: string, blockEnabled: boolean): void {
  const target = getFocusTarget(context.records, { timeboxId }, context.clock.getNow());
  startFocusSession(context, {
    taskId: target.task?.id,
    timeboxId,
    title: target.title,
    plan: { mode: 'single', minutes: target.defaultMinutes },
    blockEnabled,
  });
}

/** Writes only if the timebox is still as `notification` showed it, and never ends another timer. */
export function applyTimeboxAction(
  context: WriteContext,
  notification: LocalNotification,
  { id, start }: Extract<NotificationSubject, { kind: 'timebox' }>,
  action: NotificationAction,
  blockEnabled: boolean,
): ActionResult {
  const { records, clock } = context;
  const { link } = notification;
  const storedTimebox = records.getRecord('timebox', id);
  const timebox =
    storedTimebox &&
    listTitledTimeboxes(records, storedTimebox, clock.getTimeZone()).find((other) => other.id === id);
  if (!timebox) return { message: 'That timebox is no longer on your timeline' };
  if (timebox.status === 'done') return { message: `${formatTaskNames([timebox])} is no longer open` };
  if (timebox.start !== start || timebox.title !== notification.title) {
    return { link, message: 'This timebox has changed since that reminder' };
  }

  const today = getPlanningDateAt(context, clock.getNow());
  if (action === 'done') {
    const undo = checkTimebox(context, id);
    return { link: `today?date=${today}`, message: `Completed ${formatTaskNames([timebox])}`, undo };
  }
  const timer = getActiveTimer(context);
  if (timer?.kind === 'focus' && timer.timeboxId === id) return { link: 'focus' };
  if (getPlanningDateAt(context, timebox.end) < today) return { link, message: 'That timebox’s day is over' };
  if (action === 'snooze') return snoozeReminder(context, notification.id, start);
  if (action === 'shift') return { link: `today?date=${today}&action=shift` };
  if (timer) return { link, message: TIMER_CONFLICT_MESSAGE };
  startTimebox(context, id, blockEnabled);
  return { link: 'focus' };
}

/** Writes only if the occurrence still has its time and no run, and never ends another timer. */
export function applyRoutineAction(
  context: WriteContext,
  notification: LocalNotification,
  { id, date, start }: Extract<NotificationSubject, { kind: 'routine' }>,
  action: NotificationAction,
): ActionResult {
  const { records, clock } = context;
  const { link } = notification;
  const routine = records.getRecord('routine', id);
  const [occurrence] = listRoutineOccurrences(routine ? [routine] : [], date, clock.getTimeZone());
  if (occurrence?.start !== start) return { link, message: 'This routine has changed since that reminder' };

  const timer = getActiveTimer(context);
  if (timer?.kind === 'routine' && timer.routineId === id) return { link: 'routine-runner' };
  const hasRun = listDayRuns(records, date).some(({ routineId }) => routineId === id);
  const isDayOver = getPlanningDateAt(context, occurrence.end) < getPlanningDateAt(context, clock.getNow());
  if (hasRun || isDayOver) return { link, message: 'That reminder is out of date' };
  if (action === 'snooze') return snoozeReminder(context, notification.id, start);
  if (timer) return { link, message: TIMER_CONFLICT_MESSAGE };
  startRoutineRun(context, occurrence.routine, date);
  return { link: 'routine-runner' };
}
