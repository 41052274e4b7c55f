import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useShowTaskUndoToast } from '@/components/tasks/useShowTaskUndoToast';
import { useToday } from '@/context/TimeContext';
import { useShowToast } from '@/context/ToastContext';
import type { LocalDate } from '@/contracts/records';
import { formatListName, formatTaskNames } from '@/domain/tasks/taskMessages';
import { useDayRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { closeDay, isDayClosed } from '@/repositories/reflections';
import { carryOverTasks } from '@/repositories/tasks';

import { SUNSET_DURATION_MS } from './Sunset';
import type { CarryOver } from './useCarryOver';

interface DayEnding {
  label: string;
  status: 'idle' | 'pending' | 'success' | 'error';
  /** Saves the reflection, closes the day and carries its tasks over. The screen closes after the sunset. */
  endDay: () => void;
}

export function useEndDay(date: LocalDate, { carriedTasks, targetDate }: CarryOver): DayEnding {
  const navigation = useNavigation();
  const context = useWriteContext();
  const today = useToday();
  const showToast = useShowToast();
  const showUndoToast = useShowTaskUndoToast();
  const isMotionReduced = useReducedMotion();
  const isClosed = useDayRecords([date], (records) => isDayClosed(records, date)) ?? false;
  const targetName = formatListName(targetDate, today);

  const {
    mutate,
    status,
    data: result,
  } = useMutation({
    async mutationFn() {
      const taskIds = carriedTasks.map(({ id }) => id);
      const undoMove = taskIds.length > 0 ? carryOverTasks(context, taskIds, targetDate) : null;
      await closeDay(context, date);
      return {
        wasClosed: isClosed,
        undoMove,
        moveMessage: `Moved ${formatTaskNames(carriedTasks)} to ${targetName}`,
      };
    },
  });

  useFocusEffect(
    useCallback(() => {
      if (!result) return;
      const { wasClosed, undoMove, moveMessage } = result;
      function closeScreen(): void {
        navigation.goBack();
        if (undoMove) showUndoToast(moveMessage, undoMove);
        else showToast({ message: wasClosed ? 'Reflection saved.' : 'Day closed. Rest well.' });
      }
      if (wasClosed || isMotionReduced) return closeScreen();
      const timeout = setTimeout(closeScreen, SUNSET_DURATION_MS);
      return () => clearTimeout(timeout);
    }, [navigation, result, isMotionReduced, showToast, showUndoToast]),
  );

  function getLabel(): string {
    if (status === 'pending') return 'Saving';
    if (result) return result.wasClosed ? 'Saved' : 'Day closed';
    if (isClosed) return 'Save reflection';
    if (carriedTasks.length === 0) return 'Save and end the day';
    return `Move ${carriedTasks.length} to ${targetDate === today ? 'today' : 'tomorrow'} and end the day`;
  }

  return { label: getLabel(), status, endDay: mutate };
}
