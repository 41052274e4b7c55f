import type { Instant } from '@/contracts/records';
import type { ScheduleEntry, TimeboxEntry } from '@/domain/scheduling/scheduleEntries';

function getLeadingWord(
  nextEntry: ScheduleEntry,
  shownEntry: TimeboxEntry | undefined,
  now: Instant,
): string {
  if (!shownEntry || shownEntry.status === 'active' || shownEntry.start <= now) return 'Next';
  return nextEntry.start < shownEntry.start ? 'First' : 'Then';
}

/** The last line of Today's top card. The time precedes the title, so that a long title cannot cut it off. */
export function getNextEntryLabel(
  entries: readonly ScheduleEntry[],
  shownEntry: TimeboxEntry | undefined,
  now: Instant,
  formatTime: (instant: Instant) => string,
): string | undefined {
  const nextEntry = entries.find((entry) => entry !== shownEntry && entry.isBusy && entry.end > now);
  if (!nextEntry) return undefined;
  if (nextEntry.start <= now) return `Until ${formatTime(nextEntry.end)}: ${nextEntry.title}`;
  return `${getLeadingWord(nextEntry, shownEntry, now)} at ${formatTime(nextEntry.start)}: ${nextEntry.title}`;
}
