import { getDurationMinutes } from '@/domain/dates/intervals';
import { roundUpDuration } from '@/domain/scheduling/grid';

import type { ArrangeTask } from './arrangeTasks';
import type { Placement } from './placements';

/** A task whose usual duration differs from the length that the user typed. */
export interface LengthChoice {
  taskId: string;
  title: string;
  usualMinutes: number;
  typedMinutes: number;
  selection: 'usual' | 'typed' | 'typedWithoutRoom' | 'onlyTypedFits';
}

export function applyTypedLengths(
  tasks: readonly ArrangeTask[],
  typedTaskIds: readonly string[],
): ArrangeTask[] {
  return tasks.map((task) =>
    task.typedMinutes !== undefined && typedTaskIds.includes(task.id)
      ? { ...task, durationMinutes: roundUpDuration(task.typedMinutes) }
      : task,
  );
}

/** `tasks` have their usual durations. A task that fits at neither length has no choice. */
export function listLengthChoices(
  tasks: readonly ArrangeTask[],
  typedTaskIds: readonly string[],
  placements: readonly Placement[],
): LengthChoice[] {
  return tasks.flatMap(({ id, title, durationMinutes: usualMinutes, typedMinutes }): LengthChoice[] => {
    if (typedMinutes === undefined) return [];
    const lengths = { taskId: id, title, usualMinutes, typedMinutes };
    const placement = placements.find(({ taskId }) => taskId === id);
    if (typedTaskIds.includes(id))
      return [{ ...lengths, selection: placement ? 'typed' : 'typedWithoutRoom' }];
    if (!placement) return [];
    return [
      { ...lengths, selection: getDurationMinutes(placement) === usualMinutes ? 'usual' : 'onlyTypedFits' },
    ];
  });
}
