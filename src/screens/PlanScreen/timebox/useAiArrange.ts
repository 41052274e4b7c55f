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
import { isPassedAppointment } from '@/repositories/passedAppointments';
import type { CalendarStatus } from '@/hooks/schedule/useCalendarEvents';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useProGate } from '@/hooks/pro/useProGate';
import { useIsHistoryLoaded, usePartialRecords } from '@/hooks/store/useRecords';
import { useStorageFailure } from '@/hooks/store/useSyncStatus';
import { useWriteContext } from '@/hooks/store/useWriteContext';

import { requestArrangement, type Arrangement, type ArrangeRequest } from './requestArrangement';

export interface ArrangeProposal {
  placements: Placement[];
  unplacedCount: number;
  /** These stay in the tray, because only the user can give an appointment another time. */
  passedAppointmentCount: number;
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

/** Why `request`, which has no task or no free window, was not sent. */
function describeEmptyRequest(request: ArrangeRequest, trayTaskCount: number): string {
  if (request.tasks.length > 0) return 'No free time left in your working hours';
  if (trayTaskCount === 0) return 'No tasks left to arrange';
  return trayTaskCount === 1
    ? 'This appointment has passed. Tap it to pick a new time'
    : 'These appointments have passed. Tap one to pick a new time';
}

export function useAiArrange(
  { axis, freeWindows, calendarStatus, scheduleTime }: DaySchedule,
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
    onSuccess(result, request) {
      if (result === null) showToast({ message: describeEmptyRequest(request, unplacedTasks.length) });
    },
  });
  const sendRequest = useEffectEvent(() => {
    const tasks = listScheduleTasks(context, date, services.clock.getNow());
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

  const arrangeableTasks = usePartialRecords(() =>
    arrangement ? unplacedTasks.filter((task) => !isPassedAppointment(context, task, scheduleTime)) : [],
  );
  // Follows the current schedule, because time passes and sync adds timeboxes while the proposal is shown.
  const proposal = useMemo(() => {
    if (!arrangement) return null;
    const arrangeableIds = new Set(arrangeableTasks.map(({ id }) => id));
    const tasks = arrangement.tasks.filter(({ id }) => arrangeableIds.has(id));
    const placements = arrangeTasks(
      applyTypedLengths(tasks, typedTaskIds),
      arrangement.modelPlacements,
      freeWindows,
    );
    return {
      placements,
      unplacedCount: tasks.length - placements.length,
      passedAppointmentCount: unplacedTasks.length - arrangeableTasks.length,
      lengthChoices: listLengthChoices(tasks, typedTaskIds, placements),
      modelFailure: arrangement.failure,
      hasCalendarError,
    };
  }, [arrangement, unplacedTasks, arrangeableTasks, typedTaskIds, freeWindows, hasCalendarError]);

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
