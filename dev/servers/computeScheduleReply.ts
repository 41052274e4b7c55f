import { z } from 'zod';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import { fillFreeWindows } from '@/domain/scheduling/fillFreeWindows';

const instantSchema = z.number().transform((minutes) => minutes * MINUTE_MS);
const dataSchema = z.object({
  tasks: z.array(z.object({ task: z.int(), priority: z.int().nullable(), durationMinutes: z.int() })),
  freeWindows: z.array(z.object({ start: instantSchema, end: instantSchema })),
});

/** Places the priorities, then the other tasks from longest to shortest, so it differs from the local fill. */
export function computeScheduleReply(data: unknown): object {
  const { tasks, freeWindows } = dataSchema.parse(data);
  const sortedTasks = [
    ...tasks.filter(({ priority }) => priority !== null),
    ...tasks
      .filter(({ priority }) => priority === null)
      .sort((first, second) => second.durationMinutes - first.durationMinutes),
  ];
  return {
    placements: fillFreeWindows(sortedTasks, freeWindows).map(({ task, start }) => ({
      task,
      start: start / MINUTE_MS,
    })),
  };
}
