import { z } from 'zod';
import { fillFreeWindows } from '@/domain/scheduling/fillFreeWindows';

const instantSchema = z.string().transform(Date.parse);
const dataSchema = z.object({
  tasks: z.array(z.object({ taskNumber: z.int(), priority: z.int().nullable(), durationMinutes: z.int() })),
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
    placements: fillFreeWindows(sortedTasks, freeWindows).map(({ taskNumber, start, end }) => ({
      taskNumber,
      start: new Date(start).toISOString(),
      end: new Date(end).toISOString(),
    })),
  };
}
