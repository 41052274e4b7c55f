import { onlineManager } from '@tanstack/react-query';

import {
  MAX_SCHEDULE_ITEM_COUNT,
  SCHEDULE_TIMEOUT_MS,
  scheduleResponseSchema,
  type ScheduleRequest,
} from '@/contracts/aiSchedule';
import { resizePlacements, type ArrangeTask } from '@/domain/arrange/arrangeTasks';
import { selectValidPlacements, type Placement } from '@/domain/arrange/placements';
import type { AppServices } from '@/services/AppServices';
import { FunctionError } from '@/services/functions/FunctionsClient';
import { isDailyLimitError } from '@/services/functions/isDailyLimitError';

export interface ArrangeRequest extends ScheduleRequest {
  tasks: ArrangeTask[];
}

export interface Arrangement {
  tasks: ArrangeTask[];
  /** The valid ones, sorted by start. */
  modelPlacements: Placement[];
  /** Why the model could not be used. */
  failure: 'unreachable' | 'dailyLimit' | null;
}

/** Never rejects: without the model, the local fill places every task. */
export async function requestArrangement(
  { functions, reportError }: AppServices,
  uid: string | undefined,
  request: ArrangeRequest,
): Promise<Arrangement> {
  const { tasks, freeWindows } = request;
  if (uid === undefined || !onlineManager.isOnline())
    return { tasks, modelPlacements: [], failure: 'unreachable' };
  try {
    const sentTasks = tasks
      .slice(0, MAX_SCHEDULE_ITEM_COUNT)
      .map(({ typedMinutes: _typedMinutes, ...task }) => task);
    const options = { uid, timeoutMs: SCHEDULE_TIMEOUT_MS };
    const response = await functions.callFunction('aiSchedule', { ...request, tasks: sentTasks }, options);
    const placements = resizePlacements(scheduleResponseSchema.parse(response), sentTasks);
    const taskIds = sentTasks.map(({ id }) => id);
    return { tasks, modelPlacements: selectValidPlacements(placements, taskIds, freeWindows), failure: null };
  } catch (error) {
    if (!(error instanceof FunctionError)) reportError(error, 'aiArrange');
    return { tasks, modelPlacements: [], failure: isDailyLimitError(error) ? 'dailyLimit' : 'unreachable' };
  }
}
