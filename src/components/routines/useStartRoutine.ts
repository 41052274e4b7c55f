import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useStartTimer } from '@/components/timers/useStartTimer';
import type { Routine } from '@/contracts/records';
import { isTimerOfRoutine } from '@/domain/routines/routineTimer';
import { useActiveTimer } from '@/hooks/timers/useActiveTimer';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { startRoutineRun } from '@/repositories/timers';

interface RoutineStarter {
  /** Opens the runner. A routine that is already running continues. */
  startRoutine: (routine: Routine) => void;
  /** The caller renders it. */
  confirmationSheet: ReactElement | null;
}

export function useStartRoutine(): RoutineStarter {
  const navigation = useNavigation();
  const context = useWriteContext();
  const activeTimer = useActiveTimer();
  const { requestStart, confirmationSheet } = useStartTimer();

  function startRoutine(routine: Routine): void {
    if (isTimerOfRoutine(activeTimer, routine.id)) {
      navigation.navigate('RoutineRunner');
      return;
    }
    function startRun(): void {
      startRoutineRun(context, routine);
      navigation.navigate('RoutineRunner');
    }
    requestStart(startRun, { hasAlerts: true });
  }

  return { startRoutine, confirmationSheet };
}
