import type { Phase } from '@/domain/timers/timer';
import type { ToneName } from '@/theme';

export const PHASE_TONES: Record<Phase['kind'], ToneName> = {
  focus: 'accent',
  break: 'event',
  sleep: 'slate',
  step: 'routine',
};
