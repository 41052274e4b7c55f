import type { IconName } from '@/components/ui';
import { isPaused } from '@/domain/timers/countdown';
import type { Timer } from '@/domain/timers/timer';
import { pauseTimer, resumeTimer } from '@/domain/timers/transitions';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { updateTimer } from '@/repositories/timers';

export function usePauseAction(timer: Timer): { icon: IconName; label: string; onPress: () => void } {
  const context = useWriteContext();
  return isPaused(timer)
    ? { icon: 'play', label: 'Resume', onPress: () => updateTimer(context, resumeTimer) }
    : { icon: 'pause', label: 'Pause', onPress: () => updateTimer(context, pauseTimer) };
}
