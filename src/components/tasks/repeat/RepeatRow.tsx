import { useState, type ReactElement } from 'react';

import { useShowUndoToast } from '@/context/ToastContext';
import type { LocalDate, Task } from '@/contracts/records';
import type { Recurrence } from '@/contracts/records/recurrence';
import { formatDate } from '@/domain/dates/formatting';
import { describeRecurrence } from '@/domain/recurrence/describeRecurrence';
import { formatTaskNames } from '@/domain/tasks/taskMessages';
import { useIsHistoryLoaded, useRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { getTaskSeries } from '@/repositories/taskSeries';
import { setRecurrence, stopRepeating } from '@/repositories/taskSeriesEdits';

import { PropertyRow } from '../sheet/PropertyRow';
import { RepeatSheet } from './RepeatSheet';

function formatRecurrence(recurrence: Recurrence): string {
  const endText = recurrence.endDate ? `, until ${formatDate(recurrence.endDate, 'd MMM yyyy')}` : '';
  return describeRecurrence(recurrence) + endText;
}

export function RepeatRow({ task }: { task: Task }): ReactElement {
  const context = useWriteContext();
  const showUndoToast = useShowUndoToast();
  const isHistoryLoaded = useIsHistoryLoaded();
  const series = useRecords((records) => getTaskSeries(records, task));
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const taskName = formatTaskNames([task]);

  function saveRecurrence(recurrence: Recurrence, startDate: LocalDate): void {
    setIsPickerOpen(false);
    const undo = setRecurrence(context, task, recurrence, startDate);
    showUndoToast(`${taskName} repeats from ${formatDate(startDate, 'EEE d MMM')}`, undo);
  }

  function stopSeries(): void {
    setIsPickerOpen(false);
    showUndoToast(`${taskName} no longer repeats`, stopRepeating(context, task));
  }

  return (
    <>
      <PropertyRow
        icon="repeat"
        title="Repeat"
        value={series ? formatRecurrence(series.recurrence) : 'Never'}
        isUnset={!series}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && isHistoryLoaded && (
        <RepeatSheet
          task={task}
          series={series}
          onSave={saveRecurrence}
          onStop={stopSeries}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
