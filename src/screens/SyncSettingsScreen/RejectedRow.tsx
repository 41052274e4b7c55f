import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskSheet } from '@/components/tasks/TaskSheet';
import { describeRecord } from '@/components/sync/describeRecord';
import { Chip, ListRow } from '@/components/ui';
import { useShowUndoToast } from '@/context/ToastContext';
import type { WritableRecordType } from '@/contracts/records';
import type { RejectedRecord, RejectionReason } from '@/contracts/syncProtocol';
import { useRecords } from '@/hooks/store/useRecords';
import { useSyncActions } from '@/hooks/store/useSyncStatus';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { deleteRecord } from '@/repositories/deleteRecord';
import { spacing } from '@/theme';

/** Records that other devices also write to, such as the settings, are left out. */
const DELETABLE_TYPES: readonly string[] = [
  'task',
  'timebox',
  'focusSession',
  'routine',
  'routineRun',
  'habit',
];

const REASON_MESSAGES: Record<RejectionReason, string> = {
  invalid: 'The server couldn’t accept one of its details.',
  tooLarge: 'It’s too long. Shorten its text.',
  readOnlyType: 'This kind of item can’t be changed from a phone.',
  accountFull:
    'Your account is full, so this is saved on this phone only. Export your data, then use Delete data to make room.',
};

export function RejectedRow({ record }: { record: RejectedRecord }): ReactElement {
  const navigation = useNavigation();
  const context = useWriteContext();
  const showUndoToast = useShowUndoToast();
  const { retryRejectedRecord } = useSyncActions();
  const { id, reason } = record;
  const type = record.type as WritableRecordType;
  const entity = useRecords((records) => records.getRecord(type, id));
  const { title } = describeRecord(context.records, type, entity ?? { deleted: true });
  const [isTaskSheetOpen, setIsTaskSheetOpen] = useState(false);
  const editors: Partial<Record<WritableRecordType, () => void>> = {
    task: () => setIsTaskSheetOpen(true),
    routine: () => navigation.navigate('RoutineEditor', { routineId: id }),
    habit: () => navigation.navigate('HabitDetail', { habitId: id }),
    dayPlan: () => navigation.navigate('Retrospect', { date: id }),
  };
  const openEditor = entity && editors[type];
  return (
    <View>
      <ListRow title={title} subtitle={REASON_MESSAGES[reason]} />
      <View style={styles.actions}>
        {openEditor && (
          <Chip
            label="Edit"
            icon="create-outline"
            accessibilityLabel={`Edit ${title}`}
            onPress={openEditor}
          />
        )}
        <Chip
          label="Try again"
          icon="refresh"
          accessibilityLabel={`Try again: ${title}`}
          onPress={() => retryRejectedRecord(type, id)}
        />
        {entity && reason !== 'accountFull' && DELETABLE_TYPES.includes(type) && (
          <Chip
            label="Delete"
            tone="danger"
            accessibilityLabel={`Delete ${title}`}
            onPress={() => showUndoToast(`Deleted “${title}”`, deleteRecord(context, type, id))}
          />
        )}
      </View>
      {isTaskSheetOpen && <TaskSheet taskId={id} onClose={() => setIsTaskSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, paddingBottom: spacing.sm },
});
