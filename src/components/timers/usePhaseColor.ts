import { useColors } from '@/context/ThemeContext';
import type { Phase } from '@/domain/timers/timer';
import type { ToneName } from '@/theme';

export const PHASE_TONES: Record<Phase['kind'], ToneName> = {
  focus: 'accent',
  break: 'event',
  sleep: 'routine',
  step: 'routine',
};

export function usePhaseColor(kind: Phase['kind']): string {
  const colors = useColors();
  return kind === 'focus' ? colors.progress : colors[PHASE_TONES[kind]].base;
}
