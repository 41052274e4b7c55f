import type { ReactElement } from 'react';

import { Icon, PressableArea } from '@/components/ui';
import type { Task } from '@/contracts/records';
import { getPriorityTaskIds } from '@/domain/tasks/priorities';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { usePartialRecords } from '@/hooks/store/useRecords';
import { MIN_TOUCH_SIZE, radii } from '@/theme';

import { useTaskActions } from '../useTaskActions';

export function StarButton({ task }: { task: Task }): ReactElement {
  const styles = useStyles();
  const actions = useTaskActions();
  const isStarred = usePartialRecords((records) =>
    getPriorityTaskIds(records.listByDate('task', task.date)).includes(task.id),
  );

  return (
    <PressableArea
      role="checkbox"
      aria-checked={isStarred}
      accessibilityLabel="Priority"
      onPress={() => actions.toggleStar(task)}
      style={styles.button}
    >
      <Icon
        name={isStarred ? 'star' : 'star-outline'}
        size={22}
        tone={isStarred ? 'priority' : 'secondary'}
      />
    </PressableArea>
  );
}

const useStyles = createUseStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceTranslucent,
  },
}));
