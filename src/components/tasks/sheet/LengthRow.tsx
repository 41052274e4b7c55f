import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button, DurationChips, ListRow, Sheet, Stepper, Typography } from '@/components/ui';
import { useShowUndoToast } from '@/context/ToastContext';
import { MAX_ESTIMATE_MINUTES, MIN_ESTIMATE_MINUTES } from '@/contracts/limits';
import type { Task } from '@/contracts/records';
import { formatDuration } from '@/domain/dates/formatting';
import { getDurationMinutes } from '@/domain/dates/intervals';
import {
  getEstimateMinutes,
  getTypedEstimateMinutes,
  isLongTask,
  MAX_SITTING_MINUTES,
} from '@/domain/tasks/taskLength';
import { formatTaskNames } from '@/domain/tasks/taskMessages';
import { usePartialRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { findTaskTimebox, removeTaskEstimate } from '@/repositories/taskTime';

import { useTaskActions } from '../useTaskActions';
import { PropertyRow } from './PropertyRow';

const SHORT_PRESETS_MINUTES = [10, 15, 30, 45, 60, 90, 120, 180];
const LONG_PRESETS_MINUTES = [4, 6, 10, 20, 40].map((hours) => hours * 60);
const SHORT_STEP_MINUTES = 5;
const LONG_STEP_MINUTES = 30;
const LONG_STEP_THRESHOLD_MINUTES = 240;
const SITTINGS_TEXT = `in ${formatDuration(MAX_SITTING_MINUTES)} sittings`;

export function LengthRow({ task }: { task: Task }): ReactElement {
  const context = useWriteContext();
  const actions = useTaskActions();
  const showUndoToast = useShowUndoToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const timebox = usePartialRecords(() => findTaskTimebox(context, task));
  const hasSittings = isLongTask(task) && (!timebox || getDurationMinutes(timebox) <= MAX_SITTING_MINUTES);
  const typedMinutes = getTypedEstimateMinutes(task);
  const estimateText = formatDuration(getEstimateMinutes(task));
  const lengthText = hasSittings ? `${estimateText}, ${SITTINGS_TEXT}` : estimateText;

  function selectEstimate(minutes: number): void {
    setIsPickerOpen(false);
    if (minutes !== typedMinutes) actions.setEstimate(task, minutes);
  }

  function removeEstimate(): void {
    setIsPickerOpen(false);
    showUndoToast(`Removed the length of ${formatTaskNames([task])}`, removeTaskEstimate(context, task));
  }

  function renderPresets(presetsMinutes: number[]): ReactElement {
    return (
      <DurationChips
        presetsMinutes={presetsMinutes}
        valueMinutes={typedMinutes ?? 0}
        onSelect={selectEstimate}
      />
    );
  }

  return (
    <>
      <PropertyRow
        icon="hourglass-outline"
        title="Length"
        value={typedMinutes ? lengthText : 'Not set'}
        isUnset={!typedMinutes}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <Sheet
          title="Length"
          subtitle={typedMinutes ? undefined : `Without one, it’s planned as ${estimateText}`}
          footer={
            Boolean(typedMinutes) && (
              <Button label="Remove length" variant="text" size="small" onPress={removeEstimate} />
            )
          }
          onClose={() => setIsPickerOpen(false)}
        >
          {renderPresets(SHORT_PRESETS_MINUTES)}
          <View>
            <Typography variant="captionStrong" tone="secondary">
              Longer, {SITTINGS_TEXT}
            </Typography>
            {renderPresets(LONG_PRESETS_MINUTES)}
          </View>
          <ListRow
            title="Exactly"
            trailing={
              <Stepper
                label="length"
                value={getEstimateMinutes(task)}
                min={MIN_ESTIMATE_MINUTES}
                max={MAX_ESTIMATE_MINUTES}
                step={
                  getEstimateMinutes(task) >= LONG_STEP_THRESHOLD_MINUTES
                    ? LONG_STEP_MINUTES
                    : SHORT_STEP_MINUTES
                }
                formatValue={formatDuration}
                onChange={(minutes) => actions.setEstimate(task, minutes)}
              />
            }
          />
        </Sheet>
      )}
    </>
  );
}
