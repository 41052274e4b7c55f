import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup, ListRow, SwitchRow } from '@/components/ui';
import { useIs24HourClock } from '@/context/TimeContext';
import { getDurationMinutes } from '@/domain/dates/intervals';
import type { TimeboxEntry } from '@/domain/scheduling/scheduleEntries';
import { isTimeboxChecked } from '@/domain/timeboxes/timeboxStatus';
import { formatMinuteRange } from '@/domain/timeline/formatting';
import { getMinuteRange, getTimeboxInterval } from '@/domain/timeline/timeAxis';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { updateTimebox } from '@/repositories/timeboxEdits';

import { LengthRow } from './LengthRow';
import { PlaceTaskSheet } from './PlaceTaskSheet';
import { RenameTimeboxSheet } from './RenameTimeboxSheet';
import { TimeboxTimeSheet } from './TimeboxTimeSheet';
import { useOverlapGuard } from './useOverlapGuard';
import { useTimeboxEdits } from '../useTimeboxEdits';

interface TimeboxActionRowsProps {
  entry: TimeboxEntry;
  schedule: DaySchedule;
  /** True inside a sheet, where the rows need no card. */
  isOnSurface?: boolean;
  /** The caller renders the task's sheet, which outlives the timebox when the task changes its day. */
  onEditTask: (taskId: string) => void;
  onRemoved: () => void;
}

export function TimeboxActionRows({
  entry,
  schedule,
  isOnSurface = false,
  onEditTask,
  onRemoved,
}: TimeboxActionRowsProps): ReactElement {
  const { id, title, task, timebox } = entry;
  const context = useWriteContext();
  const edits = useTimeboxEdits();
  const is24HourClock = useIs24HourClock();
  const { requestPlacement, overlapSheet } = useOverlapGuard(schedule.busyIntervals);
  const [openSheet, setOpenSheet] = useState<'move' | 'secondTimebox' | 'rename' | null>(null);
  const durationMinutes = getDurationMinutes(entry);
  const Group = isOnSurface ? View : ListGroup;
  const closeSheet = (): void => setOpenSheet(null);

  function resizeTimebox(nextDurationMinutes: number): void {
    const interval = getTimeboxInterval(entry.start, nextDurationMinutes);
    requestPlacement({
      title,
      interval,
      movedTimebox: entry,
      save: () => edits.moveTimebox(entry, interval),
    });
  }

  return (
    <View>
      <Group>
        <ListRow
          icon="time"
          title="Move"
          value={formatMinuteRange(getMinuteRange(schedule.axis, entry), is24HourClock)}
          onPress={() => setOpenSheet('move')}
        />
        <LengthRow icon="resize" durationMinutes={durationMinutes} onChange={resizeTimebox} />
        <SwitchRow
          icon="pin"
          title="Fixed time"
          subtitle="Stays put when the day shifts"
          isOn={timebox.isFixed}
          onChange={(isFixed) => updateTimebox(context, id, { isFixed })}
        />
        <SwitchRow
          icon="checkmark"
          title="Done"
          isOn={isTimeboxChecked(entry)}
          onChange={() => edits.toggleChecked(entry)}
        />
        {task?.status === 'open' && (
          <ListRow
            icon="duplicate"
            title="Add another timebox"
            onPress={() => setOpenSheet('secondTimebox')}
          />
        )}
        <ListRow
          icon="pencil"
          title={task ? 'Edit task' : 'Rename'}
          onPress={() => (task ? onEditTask(task.id) : setOpenSheet('rename'))}
        />
        <ListRow
          icon="trash"
          tone="danger"
          title="Remove from timeline"
          subtitle={task ? 'The task stays on your list' : undefined}
          onPress={() => {
            edits.removeTimebox(entry);
            onRemoved();
          }}
        />
      </Group>
      {overlapSheet}
      {openSheet === 'move' && (
        <TimeboxTimeSheet
          title={title}
          schedule={schedule}
          durationMinutes={durationMinutes}
          movedTimebox={entry}
          onClose={closeSheet}
          onSave={(interval) => {
            closeSheet();
            edits.moveTimebox(entry, interval);
          }}
        />
      )}
      {openSheet === 'secondTimebox' && task && (
        <PlaceTaskSheet
          task={task}
          schedule={schedule}
          durationMinutes={durationMinutes}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'rename' && <RenameTimeboxSheet timeboxId={id} title={title} onClose={closeSheet} />}
    </View>
  );
}
