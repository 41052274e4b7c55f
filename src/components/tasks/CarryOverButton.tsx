import type { ReactElement } from 'react';

import { Button } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate, Task } from '@/contracts/records';
import { formatListName } from '@/domain/tasks/taskMessages';

import { useBulkMove } from './useBulkMove';
import { useTaskActions } from './useTaskActions';

interface CarryOverButtonProps {
  tasks: readonly Task[];
  targetDate: LocalDate;
  variant?: 'solid' | 'tinted';
}

export function CarryOverButton({ tasks, targetDate, variant }: CarryOverButtonProps): ReactElement {
  const dayName = formatListName(targetDate, useToday());
  const { requestMove, sheet } = useBulkMove(useTaskActions().moveTasks);
  return (
    <>
      <Button
        label={`Move all to ${dayName}`}
        variant={variant}
        onPress={() => requestMove(tasks, targetDate)}
      />
      {sheet}
    </>
  );
}
