import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Sheet, type IconName } from '@/components/ui';
import type { Task } from '@/contracts/records';
import { spacing } from '@/theme';

interface ReorderSheetProps {
  taskId: string;
  /** The section that holds the task. */
  tasks: readonly Task[];
  onMove: (fromIndex: number, toIndex: number) => void;
  onClose: () => void;
}

/** The tap alternative to a drag. It stays open, so that a step can be repeated. */
export function ReorderSheet({ taskId, tasks, onMove, onClose }: ReorderSheetProps): ReactElement | null {
  const index = tasks.findIndex(({ id }) => id === taskId);
  const task = tasks[index];
  if (!task) return null;

  function renderButton(label: string, icon: IconName, toIndex: number): ReactElement {
    return (
      <Button
        label={label}
        accessibilityLabel={`Move ${label.toLowerCase()}`}
        icon={icon}
        variant="tinted"
        isDisabled={toIndex === index || tasks[toIndex] === undefined}
        onPress={() => onMove(index, toIndex)}
        style={styles.button}
      />
    );
  }

  return (
    <Sheet title={task.title} subtitle={`Number ${index + 1} of ${tasks.length}`} onClose={onClose}>
      <View style={styles.buttons}>
        {renderButton('Up', 'arrow-up', index - 1)}
        {renderButton('To top', 'chevron-up-circle-outline', 0)}
        {renderButton('Down', 'arrow-down', index + 1)}
        {renderButton('To end', 'chevron-down-circle-outline', tasks.length - 1)}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: '40%' },
});
