import type { Instant } from '@/contracts/records';
import { getDurationMinutes } from '@/domain/dates/intervals';
import { formatTaskNames } from '@/domain/tasks/taskMessages';

import type { TimeboxEntry } from './scheduleEntries';
import type { ShiftPlan } from './shiftDay';

function formatTitles(entries: readonly TimeboxEntry[]): string {
  return entries.map((entry) => formatTaskNames([entry])).join(', ');
}

/** The text of the preview. It names every change that the outlines on the timeline do not show. */
export function describeShift(
  { moves, removals, unmovedEntries }: ShiftPlan,
  formatTime: (instant: Instant) => string,
): { title: string; notes: string[] } {
  const unmovedNotes =
    unmovedEntries.length > 0 ? [`No room today, so not moved: ${formatTitles(unmovedEntries)}`] : [];
  if (moves.length === 0) {
    return unmovedEntries.length > 0
      ? { title: 'Nothing can move', notes: unmovedNotes }
      : {
          title: 'Nothing to move',
          notes: ['Late, missed and interrupted timeboxes move. Fixed times stay put.'],
        };
  }

  const shortenedEntries = moves
    .filter((move) => getDurationMinutes(move) < getDurationMinutes(move.entry))
    .map(({ entry }) => entry);
  const endTime = formatTime(Math.max(...moves.map(({ end }) => end)));
  const notes = [`${moves.length === 1 ? 'It' : 'The last one'} ends at ${endTime}`];
  if (shortenedEntries.length > 0) {
    notes.push(`Shortened by the time you focused: ${formatTitles(shortenedEntries)}`);
  }
  if (removals.length > 0) notes.push(`Off the timeline, still on your list: ${formatTitles(removals)}`);
  return {
    title: moves.length === 1 ? '1 timebox moves' : `${moves.length} timeboxes move`,
    notes: [...notes, ...unmovedNotes],
  };
}
