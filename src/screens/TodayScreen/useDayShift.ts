import { useNow } from '@/context/TimeContext';
import type { Task } from '@/contracts/records';
import { EMPTY_SHIFT_PLAN, planDayShift, type ShiftPlan } from '@/domain/scheduling/shiftDay';
import { isOnAxis } from '@/domain/timeline/timeAxis';
import { getRemainingMs, isPaused } from '@/domain/timers/countdown';
import { useActiveTimer } from '@/hooks/timers/useActiveTimer';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';

/** What "Shift the rest of my day" would do now. It follows the clock and the schedule, so it is never stale. */
export function useDayShift(
  { axis, entries, calendarStatus }: DaySchedule,
  unplacedTasks: readonly Task[],
): ShiftPlan {
  const now = useNow();
  const timer = useActiveTimer();
  if (!isOnAxis(axis, now) || calendarStatus !== 'ready') return EMPTY_SHIFT_PLAN;

  return planDayShift({
    entries,
    unplacedTaskIds: unplacedTasks.map(({ id }) => id),
    now,
    dayEnd: axis.workingInterval.end,
    timerInterval: timer && !isPaused(timer) ? { start: now, end: now + getRemainingMs(timer, now) } : null,
    timerTaskId: timer?.kind === 'focus' ? (timer.taskId ?? null) : null,
  });
}
