import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DraftBanner } from '@/components/drafts/DraftBanner';
import { Chip, SegmentedControl, Sheet, TextField } from '@/components/ui';
import { useIs24HourClock } from '@/context/TimeContext';
import { useShowUndoToast } from '@/context/ToastContext';
import { DEFAULT_ESTIMATE_MINUTES } from '@/contracts/limits';
import type { Task } from '@/contracts/records';
import { formatDayPrefix } from '@/domain/dates/formatting';
import { listOverlaps } from '@/domain/scheduling/busyIntervals';
import { GRID_MINUTES, roundUpDuration } from '@/domain/scheduling/grid';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import { timeboxTitleSchema } from '@/domain/timeboxes/timeboxTitle';
import { formatMinute, formatMinuteRange } from '@/domain/timeline/formatting';
import { getAxisInstant, getMinuteRange, getTimeboxInterval } from '@/domain/timeline/timeAxis';
import { useIsNarrowForText } from '@/hooks/layout/useIsNarrowForText';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { getNextSittingMinutes } from '@/repositories/taskProgress';
import { timeboxTitleDraftValue } from '@/repositories/unsentText';
import { spacing } from '@/theme';

import { LengthRow } from './LengthRow';
import { PlacementButton } from './PlacementButton';
import { StepperRow } from './StepperRow';
import { TaskChoices } from './TaskChoices';
import { useTimeboxEdits } from '../useTimeboxEdits';

const KIND_OPTIONS = [
  { value: 'task', label: 'Task' },
  { value: 'reservation', label: 'Break or other' },
] as const;
const NARROW_KIND_OPTIONS = [KIND_OPTIONS[0], { value: 'reservation', label: 'Other' }] as const;

const RESERVATION_TITLES = ['Lunch', 'Break', 'Commute'];

interface AddTimeboxSheetProps {
  schedule: DaySchedule;
  initialMinute: number;
  onClose: () => void;
}

/** Fills free time with one of the day's tasks, a new task, or a timebox with no task. */
export function AddTimeboxSheet({ schedule, initialMinute, onClose }: AddTimeboxSheetProps): ReactElement {
  const { axis, busyIntervals } = schedule;
  const edits = useTimeboxEdits();
  const { records } = useWriteContext();
  const is24HourClock = useIs24HourClock();
  const isNarrowForText = useIsNarrowForText();
  const [kind, setKind] = useState<'task' | 'reservation'>('task');
  const [task, setTask] = useState<Task | null>(null);
  const [text, setText] = useLocalValue(timeboxTitleDraftValue);
  const [restoredText] = useState(text);
  const showUndoToast = useShowUndoToast();
  const [startMinute, setStartMinute] = useState(initialMinute);
  const [durationMinutes, setDurationMinutes] = useState(DEFAULT_ESTIMATE_MINUTES);

  const interval = getTimeboxInterval(getAxisInstant(axis, startMinute), durationMinutes);
  const { data: title, error } = timeboxTitleSchema.safeParse(text);
  const selectedTask = kind === 'task' ? task : null;

  function selectTask(nextTask: Task): void {
    setTask(nextTask);
    setDurationMinutes(roundUpDuration(getNextSittingMinutes(records, nextTask)));
  }

  function editTitle(nextText: string): void {
    setTask(null);
    setText(nextText);
  }

  function discardDraft(): void {
    setText('');
    showUndoToast('Draft discarded', () => setText(text));
  }

  function addTimebox(): void {
    if (selectedTask) {
      edits.placeTask(selectedTask, interval);
    } else if (title !== undefined) {
      if (kind === 'task') edits.placeNewTask(title, axis.date, interval);
      else edits.reserveTime(title, interval);
      setText('');
    }
    onClose();
  }

  return (
    <Sheet
      title="Add a timebox"
      subtitle={
        formatDayPrefix(interval.start, [axis.date], axis.timeZone) +
        formatMinuteRange(getMinuteRange(axis, interval), is24HourClock)
      }
      onClose={onClose}
      footer={
        <PlacementButton
          label="Add timebox"
          overlaps={listOverlaps(interval, busyIntervals)}
          isDisabled={!selectedTask && title === undefined}
          onPress={addTimebox}
        />
      }
    >
      <SegmentedControl
        isOnSurface
        options={isNarrowForText ? NARROW_KIND_OPTIONS : KIND_OPTIONS}
        value={kind}
        onChange={setKind}
      />
      <TextField
        label={kind === 'task' ? 'New task' : 'Name'}
        placeholder={kind === 'task' ? 'What needs doing?' : 'What is this time for?'}
        value={selectedTask ? '' : text}
        error={text.trim() === '' ? undefined : error?.issues[0]?.message}
        returnKeyType="done"
        onChangeText={editTitle}
      />
      {text !== '' && text === restoredText && !selectedTask && <DraftBanner onDiscard={discardDraft} />}
      {kind === 'task' ? (
        <TaskChoices date={axis.date} selectedTaskId={task?.id} onSelect={selectTask} />
      ) : (
        <View style={styles.chips}>
          {RESERVATION_TITLES.map((preset) => (
            <Chip
              key={preset}
              label={preset}
              icon={getTaskAppearance({ title: preset }).icon}
              isSelected={preset === text}
              onPress={() => editTitle(preset)}
            />
          ))}
        </View>
      )}
      <View>
        <StepperRow
          title="Start"
          label="start time"
          value={startMinute}
          min={0}
          max={axis.endMinute - GRID_MINUTES}
          step={GRID_MINUTES}
          formatValue={(minute) => formatMinute(minute, is24HourClock)}
          onChange={setStartMinute}
        />
        <LengthRow durationMinutes={durationMinutes} onChange={setDurationMinutes} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
