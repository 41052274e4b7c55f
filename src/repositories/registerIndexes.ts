import type { RecordReader } from '@/storage/records/RecordStore';

import { sessionsByTimebox } from './focusSessions';
import { checksByHabitMonth } from './habitHistory';
import { focusSessionsByTask } from './statistics';
import { openDatedTasksIndex, openTitlesIndex } from './tasks';
import { timeboxesByTask } from './timeboxes';
import { completedSessionsByTitle } from './usualDurations';

/**
 * The store builds an index on its first use. Called at launch, this makes the large ones grow with the
 * history as it loads, instead of in one long block during a tap.
 */
export function registerIndexes(records: RecordReader): void {
  records.listByIndex(openDatedTasksIndex, '');
  records.listByIndex(openTitlesIndex, '');
  records.listByIndex(timeboxesByTask, '');
  records.listByIndex(sessionsByTimebox, '');
  records.listByIndex(focusSessionsByTask, '');
  records.listByIndex(completedSessionsByTitle, '');
  records.listByIndex(checksByHabitMonth, '');
}
