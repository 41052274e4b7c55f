import { onlineManager, useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from 'react';

import { useUser } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useNow } from '@/context/TimeContext';
import { useShowToast, useShowUndoToast } from '@/context/ToastContext';
import {
  AI_TIMEOUT_MS,
  MAX_SCHEDULE_ITEM_COUNT,
  scheduleResponseSchema,
  type ScheduleRequest,
  type ScheduleTask,
} from '@/contracts/aiSchedule';
import {
  arrangeTasksLocally,
  selectValidPlacements,
  shiftPlacements,
  type Placement,
} from '@/domain/arrange/placements';
import { formatCount } from '@/domain/text/formatCount';
import { acceptPlacements, listScheduleTasks } from '@/repositories/arrangements';
import { listUnplacedTasks } from '@/repositories/timeboxes';
import type { AppServices } from '@/services/AppServices';
import { FunctionError } from '@/services/functions/FunctionsClient';
import type { CalendarStatus } from '@/hooks/schedule/useCalendarEvents';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useProGate } from '@/hooks/pro/useProGate';
import { useIsHistoryLoaded, usePartialRecords } from '@/hooks/store/useRecords';
import { useStorageFailure } from '@/hooks/store/useSyncStatus';
import { useWriteContext } from '@/hooks/store/useWriteContext';

const NO_TASKS_MESSAGE = 'Every task already has a time';
const NO_TIME_MESSAGE = 'No free time left in your working hours';

interface Arrangement {
  tasks: ScheduleTask[];
  /** Null when the model could not be used. */
  modelPlacements: Placement[] | null;
}

export interface ArrangeProposal {
  placements: Placement[];
  unplacedCount: number;
  /** True when the local fill made the placements. */
  isOffline: boolean;
  /** True when the placements can overlap events that could not be read. */
  hasCalendarError: boolean;
}

interface AiArrange {
  arrangeTasks: () => void;
  isArranging: boolean;
  proposal: ArrangeProposal | null;
  acceptProposal: () => void;
  rejectProposal: () => void;
}

/** Resolves with the model's valid placements, or with null without a network, and on any failure. */
async function requestPlacements(
  { functions, reportError }: AppServices,
  uid: string | undefined,
  request: ScheduleRequest,
): Promise<Placement[] | null> {
  if (uid === undefined || !onlineManager.isOnline()) return null;
  try {
    const tasks = request.tasks.slice(0, MAX_SCHEDULE_ITEM_COUNT);
    const options = { uid, timeoutMs: AI_TIMEOUT_MS };
    const response = await functions.callFunction('aiSchedule', { ...request, tasks }, options);
    const taskIds = tasks.map(({ id }) => id);
    return selectValidPlacements(scheduleResponseSchema.parse(response), taskIds, request.freeWindows);
  } catch (error) {
    if (!(error instanceof FunctionError)) reportError(error, 'aiArrange');
    return null;
  }
}

/** Resolves with null when `request` has no task or no free window. */
async function createArrangement(
  services: AppServices,
  uid: string | undefined,
  request: ScheduleRequest,
): Promise<Arrangement | null> {
  const { tasks, freeWindows } = request;
  if (tasks.length === 0 || freeWindows.length === 0) return null;
  return { tasks, modelPlacements: await requestPlacements(services, uid, request) };
}

/** The request waits for the history and the calendar, and is made without either if its read fails. */
function useIsLoadingInputs(calendarStatus: CalendarStatus): boolean {
  const isHistoryLoaded = useIsHistoryLoaded();
  const storageFailure = useStorageFailure();
  return (!isHistoryLoaded && storageFailure === null) || calendarStatus === 'loading';
}

export function useAiArrange({ axis, freeWindows, calendarStatus }: DaySchedule): AiArrange {
  const { date, timeZone, workingInterval } = axis;
  const services = useServices();
  const context = useWriteContext();
  const uid = useUser()?.uid;
  const now = useNow();
  const taskIds = usePartialRecords((records) => listUnplacedTasks(records, date, now).map(({ id }) => id));
  const showToast = useShowToast();
  const showUndoToast = useShowUndoToast();

  const { runWithPro } = useProGate('aiArrange');
  const isLoadingInputs = useIsLoadingInputs(calendarStatus);
  const hasCalendarError = calendarStatus === 'failed';

  // A press is queued, because the inputs can still be loading and the Paywall can replace the workspace.
  const [isQueued, setIsQueued] = useState(false);
  const {
    mutate,
    reset,
    data: arrangement,
    isPending,
  } = useMutation({
    mutationKey: ['aiArrange'],
    mutationFn: (request: ScheduleRequest) => createArrangement(services, uid, request),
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
    reset();
  }, [reset]);
  // A proposal belongs to one day and one workspace, so the cleanup discards it.
  useEffect(() => rejectProposal, [rejectProposal, date, context]);

  // Follows the current schedule, because time passes and sync adds timeboxes while the proposal is shown.
  const proposal = useMemo(() => {
    if (!arrangement) return null;
    const tasks = arrangement.tasks.filter(({ id }) => taskIds.includes(id));
    const modelPlacements = arrangement.modelPlacements?.filter(({ taskId }) => taskIds.includes(taskId));
    const placements = modelPlacements
      ? shiftPlacements(modelPlacements, freeWindows)
      : selectValidPlacements(arrangeTasksLocally(tasks, freeWindows), taskIds, freeWindows);
    return {
      placements,
      unplacedCount: tasks.length - placements.length,
      isOffline: arrangement.modelPlacements === null,
      hasCalendarError,
    };
  }, [arrangement, taskIds, freeWindows, hasCalendarError]);

  function acceptProposal(): void {
    const placements = proposal?.placements ?? [];
    rejectProposal();
    showUndoToast(`${formatCount(placements.length, 'task')} placed`, acceptPlacements(context, placements));
  }

  return {
    arrangeTasks: () => runWithPro(() => setIsQueued(true)),
    isArranging: isQueued || isPending,
    proposal,
    acceptProposal,
    rejectProposal,
  };
}
