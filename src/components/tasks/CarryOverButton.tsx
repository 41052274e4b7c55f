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
}

export function CarryOverButton({ tasks, targetDate }: CarryOverButtonProps): ReactElement {
  const dayName = formatListName(targetDate, useToday());
  const { requestMove, sheet } = useBulkMove(useTaskActions().moveTasks);
  return (
    <>
      <Button label={`Move all to ${dayName}`} onPress={() => requestMove(tasks, targetDate)} />
      {sheet}
    </>
  );
}
