import type { LocalNotification } from '@/domain/reminders/LocalNotification';
import { EXTENSION_MINUTES, type NotificationAction } from '@/domain/reminders/notificationActions';
import { formatTaskNames } from '@/domain/tasks/taskMessages';
import { getTimerTitle } from '@/domain/timers/formatting';
import type { Timer } from '@/domain/timers/timer';
import { extendPhase } from '@/domain/timers/transitions';

import { completeSessionWork, hasOpenWork } from '../focusCompletion';
import { dismissTimerSummary, startFocusSession, timerValue } from '../timers';
import type { WriteContext } from '../WriteContext';
import type { ActionResult } from './ActionResult';

function completeTimerWork(context: WriteContext, timer: Timer, link: string): ActionResult {
  const session = context.records.getRecord('focusSession', timer.id);
  if (!session || !hasOpenWork(context.records, session)) {
    dismissTimerSummary(context);
    return { link: 'today' };
  }
  const message = `Completed ${formatTaskNames([{ title: getTimerTitle(timer) }])}`;
  return { link, message, undo: completeSessionWork(context, session) };
}

/** A routine resumes its last step. Focus gets a new session, because the ended one has completed its timebox. */
function extendEndedTimer(context: WriteContext, timer: Timer, link: string): ActionResult {
  const { records, localValues, clock } = context;
  if (timer.kind === 'routine') {
    const now = clock.getNow();
    if (!records.getRecord('routine', timer.routineId)) return { message: 'That routine has been deleted' };
    const extendedTimer = extendPhase(timer, now, EXTENSION_MINUTES);
    localValues.setValue(timerValue, {
      ...extendedTimer,
      resumedAt: now,
      endedAt: null,
      isSummaryDismissed: false,
    });
    return { link };
  }
  const task = timer.taskId ? records.getRecord('task', timer.taskId) : undefined;
  if (timer.taskId && task?.status !== 'open') return { message: 'That task is no longer open' };
  startFocusSession(context, {
    taskId: task?.id,
    title: task?.title ?? timer.title,
    plan: { mode: 'single', minutes: EXTENSION_MINUTES },
    blockEnabled: timer.blockEnabled,
  });
  return { link };
}

/** Writes only if `timerId` is still this device's latest timer, and has ended. */
export function applyTimerAction(
  context: WriteContext,
  { link }: LocalNotification,
  timerId: string,
  action: NotificationAction,
): ActionResult {
  const timer = context.localValues.getValue(timerValue);
  if (timer?.id !== timerId) return { message: 'That alert was for an earlier timer' };
  if (timer.endedAt === null) return { link };
  return action === 'extend'
    ? extendEndedTimer(context, timer, link)
    : completeTimerWork(context, timer, link);
}
