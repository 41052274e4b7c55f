import type { Instant, Timebox } from '@/contracts/records';
import { getDurationMinutes } from '@/domain/dates/intervals';
import type { FocusTimer } from '@/domain/timers/timer';
import {
  getTimeboxRemainder,
  isInSessionWindow,
  isTooEarlyForTimebox,
} from '@/domain/timeboxes/timeboxSessions';
import type { DayReader, RecordChange } from '@/storage/records/RecordStore';

import {
  getCreateTimeboxChange,
  getMoveTimeboxChanges,
  getTimeboxChange,
  listTaskTimeboxes,
} from './timeboxes';
import type { WriteContext } from './WriteContext';

/** The timebox that a session which starts at `now` belongs to: `timeboxId` if it fits, else one of the task. */
export function findSessionTimebox(
  records: DayReader,
  { taskId, timeboxId }: Pick<FocusTimer, 'taskId' | 'timeboxId'>,
  now: Instant,
): Timebox | undefined {
  const openedTimebox = timeboxId ? records.getRecord('timebox', timeboxId) : undefined;
  const candidates = [
    ...(openedTimebox ? [openedTimebox] : []),
    ...(taskId ? listTaskTimeboxes(records, taskId) : []),
  ];
  return candidates.find((timebox) => timebox.status === 'planned' && isInSessionWindow(now, timebox));
}

/** Makes the timebox of a completed `timer` done. Its remainder stays planned as a timebox of its own. */
export function getCompletedSessionChanges(context: WriteContext, timer: FocusTimer): RecordChange[] {
  const timebox = timer.timeboxId ? context.records.getRecord('timebox', timer.timeboxId) : undefined;
  if (timebox?.status !== 'planned' || timer.endedAt === null) return [];
  if (isTooEarlyForTimebox(timer.startedAt, timebox)) return [];

  const { id, taskId, title, start, date, isFixed, isDetached, source } = timebox;
  const doneChange = getTimeboxChange(id, { status: 'done' });
  const session = { start: timer.startedAt, end: timer.endedAt };
  const remainder = isDetached ? null : getTimeboxRemainder(timebox, session);
  if (!remainder) return [doneChange];
  return [
    doneChange,
    ...getMoveTimeboxChanges(context, id, { start, end: remainder.start }),
    getCreateTimeboxChange(context, {
      taskId,
      title,
      date,
      start: remainder.start,
      durationMinutes: getDurationMinutes(remainder),
      isFixed,
      source,
    }),
  ];
}
