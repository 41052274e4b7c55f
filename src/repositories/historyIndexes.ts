import type { AnyRecordIndex } from '@/storage/records/RecordStore';

import { scheduledOccurrencesBySeries } from './dueOccurrences';
import { sessionsByTimebox } from './focusSessions';
import { checksByHabitMonth } from './habitHistory';
import { focusSessionsByTask } from './statistics';
import { tasksByCarriedDate } from './taskCounts';
import { openDeadlinesIndex, openTasksByDueDate } from './taskDeadlines';
import { openDatedTasksIndex, openTitlesIndex } from './tasks';
import { tasksBySeries } from './taskSeries';
import { timeboxesByTask } from './timeboxes';
import { completedSessionsByTitle } from './usualDurations';

/** The indexes over large record types. They grow as the history loads, so that no tap has to build one. */
export const HISTORY_INDEXES: readonly AnyRecordIndex[] = [
  openDatedTasksIndex,
  openTitlesIndex,
  openDeadlinesIndex,
  openTasksByDueDate,
  tasksByCarriedDate,
  tasksBySeries,
  scheduledOccurrencesBySeries,
  timeboxesByTask,
  sessionsByTimebox,
  focusSessionsByTask,
  completedSessionsByTitle,
  checksByHabitMonth,
];
