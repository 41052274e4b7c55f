import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, ListRow, Sheet } from '@/components/ui';
import type { Task } from '@/contracts/records';
import { useIsNarrowForText } from '@/hooks/layout/useIsNarrowForText';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { useRecords } from '@/hooks/store/useRecords';
import { getTaskSeries, hasDeleteScope } from '@/repositories/taskSeries';
import { spacing } from '@/theme';

import { DeleteScopeRows } from '../repeat/DeleteScopeRows';
import { useTaskActions } from '../useTaskActions';

const MENU_BUTTON_SIZE = 52;

export function TaskFooter({ task, onClose }: { task: Task; onClose: () => void }): ReactElement {
  const navigation = useNavigation();
  const actions = useTaskActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isRepeating = useRecords((records) => getTaskSeries(records, task) !== undefined);
  const isDeleteScoped = useRecords((records) => hasDeleteScope(records, task));
  const isNarrow = useIsNarrowWindow();
  const isNarrowForText = useIsNarrowForText();
  // Skip needs their room on a small phone, and large text on any.
  const hasIcons = !isNarrowForText && !(isNarrow && isRepeating);

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  // Merging keeps the timebox when the sheet was opened from FocusSetup itself.
  const openFocusSetup = (): void => navigation.navigate('FocusSetup', { taskId: task.id }, { merge: true });

  return (
    <View style={styles.footer}>
      <IconButton
        icon="ellipsis-horizontal"
        variant="tinted"
        size={MENU_BUTTON_SIZE}
        accessibilityLabel={isRepeating ? 'Delete' : 'Drop or delete'}
        onPress={() => setIsMenuOpen(true)}
      />
      {task.status === 'open' ? (
        <>
          {isRepeating && (
            <Button
              label="Skip"
              accessibilityLabel="Skip this one"
              variant="tinted"
              style={styles.button}
              onPress={() => closeAndRun(() => actions.skipTask(task))}
            />
          )}
          <Button
            label="Done"
            accessibilityLabel="Mark done"
            icon={hasIcons ? 'checkmark' : undefined}
            variant="tinted"
            style={styles.button}
            onPress={() => closeAndRun(() => actions.setStatus([task], 'done'))}
          />
          <Button
            label="Focus"
            icon={hasIcons ? 'play' : undefined}
            style={styles.button}
            onPress={() => closeAndRun(openFocusSetup)}
          />
        </>
      ) : (
        <Button
          label="Reopen"
          icon="arrow-undo"
          variant="tinted"
          style={styles.button}
          onPress={() => actions.setStatus([task], 'open')}
        />
      )}
      {isMenuOpen && (
        <Sheet title={task.title} onClose={() => setIsMenuOpen(false)}>
          <View>
            {task.status !== 'dropped' && !isRepeating && (
              <ListRow
                icon="remove-circle-outline"
                title="Drop"
                trailing={false}
                subtitle="You won’t do it, and it stays on record"
                onPress={() => closeAndRun(() => actions.setStatus([task], 'dropped'))}
              />
            )}
            {isDeleteScoped ? (
              <DeleteScopeRows task={task} onSelect={onClose} />
            ) : (
              <ListRow
                icon="trash-outline"
                tone="danger"
                title="Delete"
                trailing={false}
                subtitle={
                  isRepeating && task.status === 'open'
                    ? 'It stops repeating'
                    : 'It leaves your lists and counts'
                }
                onPress={() => closeAndRun(() => actions.deleteTask(task))}
              />
            )}
          </View>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.xs + 2 },
});
