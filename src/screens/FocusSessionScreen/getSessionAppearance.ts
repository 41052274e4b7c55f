import type { IconName } from '@/components/ui';
import type { Task } from '@/contracts/records';
import type { PaletteColor } from '@/domain/palette';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import type { FocusTimer } from '@/domain/timers/timer';

export function getSessionAppearance(
  { mode, title }: FocusTimer,
  task: Task | undefined,
): { icon: IconName; color: PaletteColor } {
  if (mode === 'sleep') return { icon: 'moon', color: 'slate' };
  return title ? getTaskAppearance(task ?? { title }) : { icon: 'timer', color: 'teal' };
}
