import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui';
import type { Task } from '@/contracts/records';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { radii, spacing } from '@/theme';

import { TaskBadge } from './TaskBadge';

const MAX_BADGE_COUNT = 7;

interface TaskBadgeListProps {
  tasks: readonly Task[];
  getVariant?: (task: Task) => 'solid' | 'tinted';
}

/** One decorative row of badges. The last one counts the tasks that do not fit. */
export function TaskBadgeList({ tasks, getVariant }: TaskBadgeListProps): ReactElement {
  const styles = useStyles();
  const size = useIsNarrowWindow() ? 30 : 35;
  const visibleTasks = tasks.length > MAX_BADGE_COUNT ? tasks.slice(0, MAX_BADGE_COUNT - 1) : tasks;
  const hiddenCount = tasks.length - visibleTasks.length;
  return (
    <View aria-hidden style={styles.row}>
      {visibleTasks.map((task) => (
        <TaskBadge key={task.id} task={task} variant={getVariant?.(task)} size={size} />
      ))}
      {hiddenCount > 0 && (
        <View style={[styles.overflow, { minWidth: size, height: size }]}>
          <Typography
            variant="microStrong"
            tone="slate"
            allowFontScaling={false}
          >{`+${hiddenCount}`}</Typography>
        </View>
      )}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.xs + 2 },
  overflow: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.slate.tint,
  },
}));
