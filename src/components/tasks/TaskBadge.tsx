import type { ReactElement } from 'react';

import { IconBadge } from '@/components/ui';
import { getTaskAppearance, type AppearanceSource } from '@/domain/tasks/taskAppearance';

interface TaskBadgeProps {
  task: AppearanceSource;
  variant?: 'solid' | 'tinted';
  size?: number;
}

export function TaskBadge({ task, variant, size }: TaskBadgeProps): ReactElement {
  const { icon, color } = getTaskAppearance(task);
  return <IconBadge name={icon} tone={color} variant={variant} size={size} />;
}
