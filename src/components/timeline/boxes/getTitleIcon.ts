import type { IconName } from '@/components/ui';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';

/** @deprecated Use `getTaskAppearance`, which also reads a task's stored icon. */
export function getTitleIcon(title: string): IconName {
  return getTaskAppearance({ title }).icon;
}
