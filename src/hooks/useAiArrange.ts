import { onlineManager, useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { useUser } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useNow, useTimeZone } from '@/context/TimeContext';
import { useShowToast, useShowUndoToast } from '@/context/ToastContext';
import {
  AI_TIMEOUT_MS,
  MAX_SCHEDULE_ITEM_COUNT,
  scheduleResponseSchema,
  type ScheduleRequest,
} from '@/contracts/aiSchedule';
import type { LocalDate } from '@/contracts/records';
import { arrangeLocally, selectValidPlacements, type Placement } from '@/domain/arrange/placements';
import { getWorkingInterval } from '@/domain/scheduling/workingHours';
import { formatCount } from '@/domain/text/formatCount';
import { acceptPlacements, listScheduleTasks } from '@/repositories/arrangements';
import { listUnplacedTasks } from '@/repositories/timeboxes';
import type { FunctionsClient } from '@/services/functions/FunctionsClient';

import { useFreeWindows } from './useDaySchedule';
import { useProGate } from './useProGate';
import { useRecords } from './useRecords';
import { useSettings } from './useSettings';
import { useWriteContext } from './useWriteContext';

interface Arrangement {
  placements: Placement[];
  /** True when the local fill made the placements. */
  isOffline: boolean;
}

export interface ArrangeProposal extends Arrangement {
  unplacedCount: number;
}

interface AiArrange {
  arrange: () => void;
  isArranging: boolean;
  proposal: ArrangeProposal | null;
  accept: () => void;
  reject: () => void;
}

/** Never rejects: without a network, and on any failure, the local fill answers. */
async function requestArrangement(
  functions: FunctionsClient,
  uid: string | undefined,
  request: ScheduleRequest,
): Promise<Arrangement> {
  const fallback = { placements: arrangeLocally(request.tasks, request.freeWindows), isOffline: true };
  if (uid === undefined || !onlineManager.isOnline()) return fallback;
  try {
    const tasks = request.tasks.slice(0, MAX_SCHEDULE_ITEM_COUNT);
    const options = { uid, timeoutMs: AI_TIMEOUT_MS };
    const response = await functions.callFunction('aiSchedule', { ...request, tasks }, options);
    return { placements: scheduleResponseSchema.parse(response), isOffline: false };
  } catch {
    return fallback;
  }
}

export function useAiArrange(date: LocalDate): AiArrange {
  const { functions, clock } = useServices();
  const context = useWriteContext();
  const uid = useUser()?.uid;
  const now = useNow();
  const timeZone = useTimeZone();
  const { workingHours } = useSettings();
  const freeWindows = useFreeWindows(date);
  const taskIds = useRecords((records) => listUnplacedTasks(records, date, now).map(({ id }) => id));
  const showToast = useShowToast();
  const showUndoToast = useShowUndoToast();

  const { mutate, reset, data, isPending } = useMutation({
    networkMode: 'always',
    async mutationFn(): Promise<Arrangement | null> {
      const tasks = listScheduleTasks(context.records, date, clock.getNow());
      if (tasks.length === 0 || freeWindows.length === 0) {
        const message =
          tasks.length === 0 ? 'Every task already has a time' : 'No free time left in your working hours';
        showToast({ message });
        return null;
      }
      const workingInterval = getWorkingInterval(date, workingHours, timeZone);
      return requestArrangement(functions, uid, {
        tasks,
        freeWindows,
        workingHours: workingInterval,
        timeZone,
      });
    },
  });
  const { runWithPro } = useProGate('aiArrange');
  useEffect(() => reset, [reset, date, context]);

  // Validated against the current schedule, because time passes and sync adds timeboxes while it is shown.
  const proposal = useMemo(() => {
    if (!data) return null;
    const placements = selectValidPlacements(data.placements, taskIds, freeWindows);
    return { placements, unplacedCount: taskIds.length - placements.length, isOffline: data.isOffline };
  }, [data, taskIds, freeWindows]);

  function accept(): void {
    const shownPlacements = proposal?.placements ?? [];
    const placements = shownPlacements.filter(({ start }) => start >= clock.getNow());
    reset();
    if (placements.length === 0) return showToast({ message: 'Those times are no longer free' });
    const droppedCount = shownPlacements.length - placements.length;
    const droppedNote =
      droppedCount > 0 ? `, ${droppedCount} no longer ${droppedCount === 1 ? 'fits' : 'fit'}` : '';
    showUndoToast(
      `${formatCount(placements.length, 'task')} placed${droppedNote}`,
      acceptPlacements(context, placements),
    );
  }

  return { arrange: () => runWithPro(mutate), isArranging: isPending, proposal, accept, reject: reset };
}
