import { getRoutineIcon } from '@/components/routines/getRoutineIcon';
import type { IconName } from '@/components/ui';
import type { BusyInterval } from '@/domain/scheduling/busyIntervals';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import type { ToneName } from '@/theme';

import type { TimelineItem } from '../useTimelineLayout';

export interface BoxAppearance {
  title: string;
  icon: IconName;
  tone: ToneName;
  isPriority: boolean;
}

export function getItemAppearance(item: TimelineItem | BusyInterval): BoxAppearance {
  const { title } = item;
  if (item.kind === 'event') return { title, icon: 'calendar', tone: 'slate', isPriority: false };
  if (item.kind === 'routine') {
    return { title, icon: getRoutineIcon(item.routine?.startTime), tone: 'routine', isPriority: false };
  }
  const { icon, color } = getTaskAppearance(item.task ?? item);
  return { title, icon, tone: color, isPriority: 'isPriority' in item && item.isPriority };
}
