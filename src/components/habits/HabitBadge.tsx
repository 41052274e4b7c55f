import type { ReactElement } from 'react';

import { TaskBadge } from '@/components/tasks/TaskBadge';
import type { Habit } from '@/contracts/records';

interface HabitBadgeProps {
  habit: Pick<Habit, 'name' | 'color'>;
  size?: number;
}

/** The icon comes from the name's keywords, as a task's does. */
export function HabitBadge({ habit, size }: HabitBadgeProps): ReactElement {
  return <TaskBadge task={{ title: habit.name, color: habit.color }} size={size} />;
}
