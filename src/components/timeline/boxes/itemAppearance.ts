import type { IconName } from '@/components/ui';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import type { ToneName } from '@/theme';

import type { TimelineItem } from '../useTimelineLayout';

export interface BoxAppearance {
  title: string;
  icon: IconName;
  tone: ToneName;
  isPriority: boolean;
}

export function getItemAppearance(item: TimelineItem): BoxAppearance {
  const { title } = item;
  if (item.kind === 'event') return { title, icon: 'calendar', tone: 'slate', isPriority: false };
  if (item.kind === 'routine') return { title, icon: 'repeat', tone: 'routine', isPriority: false };
  const { icon, color } = getTaskAppearance(item.task ?? item);
  return { title, icon, tone: color, isPriority: item.isPriority };
}
