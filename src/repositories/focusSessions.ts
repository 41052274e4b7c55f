import type { FocusSession, Instant } from '@/contracts/records';
import type { Interval } from '@/domain/dates/intervals';
import { MINUTE_MS, MINUTES_PER_DAY } from '@/domain/dates/wallClock';
import { isSessionInProgress } from '@/domain/focus/focusSessions';
import type { DayReader, RecordIndex } from '@/storage/records/RecordStore';

import type { WriteContext } from './WriteContext';

export const sessionsByTimebox: RecordIndex<'focusSession'> = {
  type: 'focusSession',
  getKey: (session) => session.timeboxId ?? null,
};

function sortByStart(sessions: readonly FocusSession[]): FocusSession[] {
  return [...sessions].sort((first, second) => first.startedAt - second.startedAt);
}

/** The sessions that start inside `interval`, earliest first, sleep sessions included. */
export function listSessions(records: DayReader, interval: Interval): FocusSession[] {
  return sortByStart(records.listByStart('focusSession', interval));
}

export function listTimeboxSessions(records: DayReader, timeboxId: string): FocusSession[] {
  return sortByStart(records.listByParent(sessionsByTimebox, timeboxId));
}

/** The latest session in progress other than `localTimerId`, which another device must be running. */
export function findRemoteSession(
  records: DayReader,
  now: Instant,
  localTimerId: string | undefined,
): FocusSession | undefined {
  // The window extends past `now` because the other device's clock can be ahead.
  const dayMs = MINUTES_PER_DAY * MINUTE_MS;
  return listSessions(records, { start: now - dayMs, end: now + dayMs })
    .filter((session) => session.id !== localTimerId && isSessionInProgress(session, now))
    .at(-1);
}

/** Assigns the blocker's cumulative `count`, so reporting it twice does not count twice. */
export function setBlockedAttempts({ records }: WriteContext, sessionId: string, count: number): void {
  const session = records.getRecord('focusSession', sessionId);
  if (!session || count <= session.blockedAttempts) return;
  records.write([
    { operation: 'update', type: 'focusSession', id: sessionId, fields: { blockedAttempts: count } },
  ]);
}
