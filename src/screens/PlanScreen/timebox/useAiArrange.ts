import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';

import { useUser } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useShowToast, useShowUndoToast } from '@/context/ToastContext';
import type { Task } from '@/contracts/records';
import { arrangeTasks } from '@/domain/arrange/arrangeTasks';
import { applyTypedLengths, listLengthChoices, type LengthChoice } from '@/domain/arrange/lengthChoices';
import type { Placement } from '@/domain/arrange/placements';
import { formatCount } from '@/domain/text/formatCount';
import { acceptPlacements, listScheduleTasks } from '@/repositories/arrangements';
import type { CalendarStatus } from '@/hooks/schedule/useCalendarEvents';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useProGate } from '@/hooks/pro/useProGate';
import { useIsHistoryLoaded } from '@/hooks/store/useRecords';
import { useStorageFailure } from '@/hooks/store/useSyncStatus';
import { useWriteContext } from '@/hooks/store/useWriteContext';

import { requestArrangement, type Arrangement, type ArrangeRequest } from './requestArrangement';

const NO_TASKS_MESSAGE = 'Every task already has a time';
const NO_TIME_MESSAGE = 'No free time left in your working hours';

export interface ArrangeProposal {
  placements: Placement[];
  unplacedCount: number;
  lengthChoices: LengthChoice[];
  modelFailure: Arrangement['failure'];
  /** True when the placements can overlap events that could not be read. */
  hasCalendarError: boolean;
}

interface AiArrange {
  arrangeTasks: () => void;
  isArranging: boolean;
  proposal: ArrangeProposal | null;
  /** Switches a task of `lengthChoices` between its usual duration and its typed length. */
  toggleLength: (taskId: string) => void;
  acceptProposal: () => void;
  rejectProposal: () => void;
}

/** The request waits for the history and the calendar, and is made without either if its read fails. */
function useIsLoadingInputs(calendarStatus: CalendarStatus): boolean {
  const isHistoryLoaded = useIsHistoryLoaded();
  const storageFailure = useStorageFailure();
  return (!isHistoryLoaded && storageFailure === null) || calendarStatus === 'loading';
}

export function useAiArrange(
  { axis, freeWindows, calendarStatus }: DaySchedule,
  unplacedTasks: readonly Task[],
): AiArrange {
  const { date, timeZone, workingInterval } = axis;
  const services = useServices();
  const context = useWriteContext();
  const uid = useUser()?.uid;
  const showToast = useShowToast();
  const showUndoToast = useShowUndoToast();

  const { runWithPro } = useProGate('aiArrange');
  const isLoadingInputs = useIsLoadingInputs(calendarStatus);
  const hasCalendarError = calendarStatus === 'failed';

  // A press is queued, because the inputs can still be loading and the Paywall can replace the workspace.
  const [isQueued, setIsQueued] = useState(false);
  const [typedTaskIds, setTypedTaskIds] = useState<string[]>([]);
  const {
    mutate,
    reset,
    data: arrangement,
    isPending,
  } = useMutation({
    mutationKey: ['aiArrange'],
    mutationFn: async (request: ArrangeRequest) =>
      request.tasks.length > 0 && request.freeWindows.length > 0
        ? requestArrangement(services, uid, request)
        : null,
    onMutate: () => setIsQueued(false),
    onSuccess(result, { tasks }) {
      if (result === null) showToast({ message: tasks.length === 0 ? NO_TASKS_MESSAGE : NO_TIME_MESSAGE });
    },
  });
  const sendRequest = useEffectEvent(() => {
    const tasks = listScheduleTasks(context.records, date, services.clock.getNow());
    mutate({ tasks, freeWindows, workingHours: workingInterval, timeZone });
  });
  useEffect(() => {
    if (isQueued && !isLoadingInputs) sendRequest();
  }, [isQueued, isLoadingInputs]);

  const rejectProposal = useCallback(() => {
    setIsQueued(false);
    setTypedTaskIds([]);
    reset();
  }, [reset]);
  // A proposal belongs to one day and one workspace, so the cleanup discards it.
  useEffect(() => rejectProposal, [rejectProposal, date, context]);

  // Follows the current schedule, because time passes and sync adds timeboxes while the proposal is shown.
  const proposal = useMemo(() => {
    if (!arrangement) return null;
    const unplacedIds = new Set(unplacedTasks.map(({ id }) => id));
    const tasks = arrangement.tasks.filter(({ id }) => unplacedIds.has(id));
    const placements = arrangeTasks(
      applyTypedLengths(tasks, typedTaskIds),
      arrangement.modelPlacements,
      freeWindows,
    );
    return {
      placements,
      unplacedCount: tasks.length - placements.length,
      lengthChoices: listLengthChoices(tasks, typedTaskIds, placements),
      modelFailure: arrangement.failure,
      hasCalendarError,
    };
  }, [arrangement, unplacedTasks, typedTaskIds, freeWindows, hasCalendarError]);

  function toggleLength(taskId: string): void {
    setTypedTaskIds((ids) => (ids.includes(taskId) ? ids.filter((id) => id !== taskId) : [...ids, taskId]));
  }

  function acceptProposal(): void {
    const placements = proposal?.placements ?? [];
    rejectProposal();
    showUndoToast(`${formatCount(placements.length, 'task')} placed`, acceptPlacements(context, placements));
  }

  return {
    arrangeTasks: () => runWithPro(() => setIsQueued(true)),
    isArranging: isQueued || isPending,
    proposal,
    toggleLength,
    acceptProposal,
    rejectProposal,
  };
}
