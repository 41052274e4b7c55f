import type { LocalDate } from '@/contracts/records';

/** Leaves room for the suffix within the 100 characters of a record id. */
const MAX_TASK_ID_LENGTH = 80;

/** Deterministic, so that two offline devices that place a task write one record. `index` counts from 0. */
export function getTaskTimeboxId(taskId: string, date: LocalDate, index: number): string {
  return `${taskId.slice(-MAX_TASK_ID_LENGTH)}_${date}_${index}`;
}
