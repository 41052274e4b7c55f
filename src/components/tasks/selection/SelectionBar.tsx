import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Chip, Icon, IconButton, PressableArea, Typography, type IconName } from '@/components/ui';
import type { LocalDate } from '@/contracts/records';
import { formatInteger } from '@/domain/text/formatCount';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii, spacing, type ToneName } from '@/theme';

import { TaskDayPicker } from '../TaskDayPicker';
import { useBulkMove } from '../useBulkMove';
import { useTaskActions } from '../useTaskActions';
import { BulkLabelSheet } from './BulkLabelSheet';
import type { TaskSelection } from './useTaskSelection';

interface SelectionBarProps {
  selection: TaskSelection;
  /** Adds the Drop action. */
  canDrop?: boolean;
}

/** The actions for the selected tasks. Each is one write with one Undo, and ends the selection. */
export function SelectionBar({ selection, canDrop = false }: SelectionBarProps): ReactElement {
  const { selectedTasks: tasks, areAllSelected, endSelection } = selection;
  const styles = useStyles();
  const actions = useTaskActions();
  const [openPicker, setOpenPicker] = useState<'day' | 'label' | null>(null);
  const areAllDone = tasks.length > 0 && tasks.every(({ status }) => status === 'done');

  function endAndRun(action: () => void): void {
    endSelection();
    action();
  }

  const bulkMove = useBulkMove((movedTasks, date) => endAndRun(() => actions.moveTasks(movedTasks, date)));

  function moveSelectedTasks(date: LocalDate | null): void {
    setOpenPicker(null);
    // A done task counts on the day that it is on, so it moves only if the user picked it.
    const undoneTasks = tasks.filter(({ status }) => status !== 'done');
    if (selection.usedSelectAll && !areAllDone) bulkMove.requestMove(undoneTasks, date);
    else endAndRun(() => actions.moveTasks(tasks, date));
  }

  function renderAction(
    label: string,
    icon: IconName,
    onPress: () => void,
    tone: ToneName = 'accent',
  ): ReactElement {
    return (
      <PressableArea
        accessibilityLabel={`${label} selected tasks`}
        disabled={tasks.length === 0}
        onPress={onPress}
        style={styles.action}
      >
        <Icon name={icon} size={22} tone={tone} />
        <Typography
          variant="micro"
          tone={tone}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {label}
        </Typography>
      </PressableArea>
    );
  }

  return (
    <Card style={styles.bar}>
      <View style={styles.row}>
        <IconButton icon="close" variant="plain" accessibilityLabel="Stop selecting" onPress={endSelection} />
        <Typography
          variant="bodyStrong"
          aria-live="polite"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.count}
        >
          {tasks.length === 0 ? 'Tap to select' : `${formatInteger(tasks.length)} selected`}
        </Typography>
        <Chip
          label={areAllSelected ? 'None' : 'All'}
          accessibilityLabel={areAllSelected ? 'Select none' : 'Select all'}
          onPress={areAllSelected ? selection.selectNone : selection.selectAll}
        />
      </View>
      <View style={styles.actions}>
        {renderAction('Move', 'calendar-outline', () => setOpenPicker('day'))}
        {renderAction('Label', 'pricetag-outline', () => setOpenPicker('label'))}
        {areAllDone
          ? renderAction('Reopen', 'arrow-undo-outline', () =>
              endAndRun(() => actions.setStatus(tasks, 'open')),
            )
          : renderAction('Complete', 'checkmark-circle-outline', () =>
              endAndRun(() => actions.setStatus(tasks, 'done')),
            )}
        {canDrop &&
          renderAction('Drop', 'remove-circle-outline', () =>
            endAndRun(() => actions.setStatus(tasks, 'dropped')),
          )}
        {renderAction('Delete', 'trash-outline', () => endAndRun(() => actions.deleteTasks(tasks)), 'danger')}
      </View>
      {openPicker === 'day' && (
        <TaskDayPicker title="Move to" onSelect={moveSelectedTasks} onClose={() => setOpenPicker(null)} />
      )}
      {openPicker === 'label' && (
        <BulkLabelSheet
          tasks={tasks}
          onSelect={(label) => endAndRun(() => actions.setLabel(tasks, label))}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {bulkMove.sheet}
    </Card>
  );
}

const useStyles = createUseStyles((colors) => ({
  bar: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.lg,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  count: { flex: 1 },
  actions: { flexDirection: 'row' },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
}));
