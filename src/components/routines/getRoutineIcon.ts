import type { IconName } from '@/components/ui';
import type { LocalTime } from '@/contracts/records';

export function getRoutineIcon(startTime: LocalTime | null | undefined): IconName {
  if (!startTime) return 'repeat';
  if (startTime < '04:00' || startTime >= '18:00') return 'moon';
  return startTime < '12:00' ? 'sunny' : 'partly-sunny';
}
