import { useState, type ReactElement } from 'react';

import type { LocalDate, Task } from '@/contracts/records';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { isPassedAppointment } from '@/repositories/passedAppointments';

import { PassedAppointmentsSheet, type BulkMoveRequest } from './PassedAppointmentsSheet';

type MoveTasks = (tasks: readonly Task[], date: LocalDate | null) => void;

/**
 * `requestMove` calls `moveTasks` at once, unless the tasks include fixed appointments that have passed. Then
 * `sheet`, which the caller renders, asks which of those to include.
 */
export function useBulkMove(moveTasks: MoveTasks): { requestMove: MoveTasks; sheet: ReactElement | null } {
  const context = useWriteContext();
  const [request, setRequest] = useState<BulkMoveRequest | null>(null);

  function requestMove(tasks: readonly Task[], date: LocalDate | null): void {
    const appointments = tasks.filter((task) => isPassedAppointment(context, task, context.clock.getNow()));
    if (appointments.length === 0) moveTasks(tasks, date);
    else setRequest({ tasks, appointments, date });
  }

  const sheet = request && (
    <PassedAppointmentsSheet
      {...request}
      onConfirm={(tasks) => {
        setRequest(null);
        moveTasks(tasks, request.date);
      }}
      onClose={() => setRequest(null)}
    />
  );
  return { requestMove, sheet };
}
