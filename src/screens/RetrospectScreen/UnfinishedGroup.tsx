import type { ReactElement } from 'react';

import { UnfinishedTaskRow } from '@/components/tasks/UnfinishedTaskRow';
import { Button, ListGroup } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import { useDayRecords } from '@/hooks/store/useRecords';
import { useTaskActions } from '@/components/tasks/useTaskActions';
import { listOpenTasks } from '@/repositories/tasks';

/** The list is not virtualized; the next task appears when a row is removed. */
const MAX_ROW_COUNT = 20;

export function UnfinishedGroup({ date }: { date: LocalDate }): ReactElement | null {
  const today = useToday();
  const taskActions = useTaskActions();
  const tasks = useDayRecords([date], (records) => listOpenTasks(records, date)) ?? [];
  if (tasks.length === 0) return null;
  const targetDate = date < today ? today : addDaysToDate(date, 1);
  return (
    <>
      <ListGroup
        title={`Still open · ${tasks.length}`}
        footer="Anything you leave is offered again when you next plan."
      >
        {tasks.slice(0, MAX_ROW_COUNT).map((task) => (
          <UnfinishedTaskRow key={task.id} task={task} targetDate={targetDate} />
        ))}
      </ListGroup>
      {tasks.length > 1 && (
        <Button
          label={`Move all to ${targetDate === today ? 'today' : 'tomorrow'}`}
          variant="tinted"
          onPress={() => taskActions.carryOverTasks(tasks, targetDate)}
        />
      )}
    </>
  );
}
