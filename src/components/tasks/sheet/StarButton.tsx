import type { ReactElement } from 'react';

import { Icon, PressableArea } from '@/components/ui';
import { useShowToast, useShowUndoToast } from '@/context/ToastContext';
import type { Task } from '@/contracts/records';
import { getPriorityTaskIds, PRIORITY_LIMIT_MESSAGE } from '@/domain/tasks/priorities';
import { formatTaskNames } from '@/domain/tasks/taskMessages';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { usePartialRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { toggleStar } from '@/repositories/taskRanking';
import { MIN_TOUCH_SIZE, radii } from '@/theme';

export function StarButton({ task }: { task: Task }): ReactElement {
  const styles = useStyles();
  const context = useWriteContext();
  const showToast = useShowToast();
  const showUndoToast = useShowUndoToast();
  const isStarred = usePartialRecords((records) =>
    getPriorityTaskIds(records.listByDate('task', task.date)).includes(task.id),
  );

  function togglePriority(): void {
    const undo = toggleStar(context, task);
    if (!undo) showToast({ message: PRIORITY_LIMIT_MESSAGE });
    else if (isStarred) showUndoToast(`Unstarred ${formatTaskNames([task])}`, undo);
  }

  return (
    <PressableArea
      role="checkbox"
      aria-checked={isStarred}
      accessibilityLabel="Priority"
      onPress={togglePriority}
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
    backgroundColor: colors.surfaceRaised,
  },
}));
