import type { FocusSession, Instant, LocalDate } from '@/contracts/records';
import type { Interval } from '@/domain/dates/intervals';
import { getPlanningDateBounds } from '@/domain/dates/planningDate';
import { DAY_MS } from '@/domain/dates/calendarDates';
import { isSessionInProgress } from '@/domain/focus/focusSessions';
import type { DayReader, RecordIndex } from '@/storage/records/RecordStore';

import { getSettings } from './settings';
import type { WriteContext } from './WriteContext';

export const sessionsByTimebox: RecordIndex<'focusSession'> = {
  type: 'focusSession',
  getKey: (session) => session.timeboxId ?? null,
};

function sortByStart(sessions: readonly FocusSession[]): FocusSession[] {
  return [...sessions].sort((first, second) => first.startedAt - second.startedAt);
}

function listSessions(records: DayReader, interval: Interval): FocusSession[] {
  return sortByStart(records.listByStart('focusSession', interval));
}

/**
 * The sessions that count on `date`, earliest first, sleep sessions included. A session counts wholly on its
 * timebox's date, else on the planning date of its start, so the days of a week add up to the week.
 */
export function listDaySessions(records: DayReader, date: LocalDate, timeZone: string): FocusSession[] {
  const bounds = getPlanningDateBounds(date, getSettings(records).workingHours, timeZone);
  // A timebox can lie outside its date, after travel or past midnight.
  const candidates = listSessions(records, { start: bounds.start - DAY_MS, end: bounds.end + DAY_MS });
  return candidates.filter(({ timeboxId, startedAt, date: sessionDate }) => {
    const timebox = timeboxId ? records.getRecord('timebox', timeboxId) : undefined;
    const storedDate = timebox ? timebox.date : sessionDate;
    if (storedDate) return storedDate === date;
    const start = timebox?.start ?? startedAt;
    return start >= bounds.start && start < bounds.end;
  });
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
  return listSessions(records, { start: now - DAY_MS, end: now + DAY_MS })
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
