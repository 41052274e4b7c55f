import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useStartTimer } from '@/components/timers/useStartTimer';
import type { LocalDate, Routine } from '@/contracts/records';
import { isTimerOfRoutine } from '@/domain/routines/routineTimer';
import { useActiveTimer } from '@/hooks/timers/useActiveTimer';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { startRoutineRun } from '@/repositories/timers';

interface RoutineStarter {
  /** Opens the runner. A routine that is already running continues, and one without steps opens its editor. */
  startRoutine: (routine: Routine, occurrenceDate?: LocalDate) => void;
  /** The caller renders it. */
  confirmationSheet: ReactElement | null;
}

export function useStartRoutine(): RoutineStarter {
  const navigation = useNavigation();
  const context = useWriteContext();
  const activeTimer = useActiveTimer();
  const { requestStart, confirmationSheet } = useStartTimer();

  function startRoutine(routine: Routine, occurrenceDate?: LocalDate): void {
    if (isTimerOfRoutine(activeTimer, routine.id)) {
      navigation.navigate('RoutineRunner');
      return;
    }
    if (routine.steps.length === 0) {
      navigation.navigate('RoutineEditor', { routineId: routine.id });
      return;
    }
    function startRun(): void {
      startRoutineRun(context, routine, occurrenceDate);
      navigation.navigate('RoutineRunner');
    }
    requestStart(startRun, { hasAlerts: true });
  }

  return { startRoutine, confirmationSheet };
}
