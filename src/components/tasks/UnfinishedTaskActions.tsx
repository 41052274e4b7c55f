import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate, Task } from '@/contracts/records';
import { formatListName, formatTaskNames } from '@/domain/tasks/taskMessages';
import { spacing } from '@/theme';

import { useTaskActions } from './useTaskActions';

interface UnfinishedTaskActionsProps {
  tasks: readonly Task[];
  targetDate: LocalDate;
}

/** The four choices for unfinished `tasks`, applied in one write. */
export function UnfinishedTaskActions({ tasks, targetDate }: UnfinishedTaskActionsProps): ReactElement {
  const actions = useTaskActions();
  const dayName = formatListName(targetDate, useToday());
  const taskNames = formatTaskNames(tasks);
  const buttonProps = { variant: 'tinted', size: 'small', style: styles.button } as const;
  return (
    <View style={styles.actions}>
      <Button
        {...buttonProps}
        label={dayName}
        accessibilityLabel={`Move ${taskNames} to ${dayName}`}
        onPress={() => actions.carryOverTasks(tasks, targetDate)}
      />
      <Button
        {...buttonProps}
        label="Later"
        accessibilityLabel={`Move ${taskNames} to Later`}
        onPress={() => actions.carryOverTasks(tasks, null)}
      />
      <Button
        {...buttonProps}
        label="Done"
        accessibilityLabel={`Mark ${taskNames} done`}
        onPress={() => actions.setStatus(tasks, 'done')}
      />
      <Button
        {...buttonProps}
        label="Drop"
        tone="danger"
        accessibilityLabel={`Drop ${taskNames}`}
        onPress={() => actions.setStatus(tasks, 'dropped')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingVertical: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.xs + 2 },
});
