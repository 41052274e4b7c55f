import { toMinuteOfDay } from '@/domain/dates/wallClock';
import { roundUpDuration } from '@/domain/scheduling/grid';
import { getSittingMinutes } from '@/domain/tasks/taskLength';

import type { ShorthandFields } from './shorthand';

/** Ends a draft's timebox where the next one of its day starts, unless that is shorter than its typed length. */
export function fitAgenda<Draft extends ShorthandFields>(drafts: readonly Draft[]): Draft[] {
  const startMinutesByDate = new Map<ShorthandFields['date'], Set<number>>();
  for (const { date, startTime } of drafts) {
    if (startTime)
      startMinutesByDate.set(
        date,
        (startMinutesByDate.get(date) ?? new Set<number>()).add(toMinuteOfDay(startTime)),
      );
  }
  return drafts.map((draft) => {
    if (!draft.startTime || draft.timeboxMinutes) return draft;
    const startMinutes = startMinutesByDate.get(draft.date)!;
    const startMinute = toMinuteOfDay(draft.startTime);
    const fullMinutes = roundUpDuration(getSittingMinutes(draft));
    for (let timeboxMinutes = draft.estimateMin ?? 1; timeboxMinutes < fullMinutes; timeboxMinutes += 1) {
      if (startMinutes.has(startMinute + timeboxMinutes)) return { ...draft, timeboxMinutes };
    }
    return draft;
  });
}
