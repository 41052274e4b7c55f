import { useMemo } from 'react';

import type { Task } from '@/contracts/records';
import { groupTasksByLabel, type LabelGroup } from '@/domain/tasks/labels';
import { sortTasksByOrder } from '@/domain/tasks/order';
import { filterTasksByQuery } from '@/domain/tasks/searchTasks';
import { usePartialRecords } from '@/hooks/store/useRecords';

export type LaterItem =
  | { type: 'heading'; id: string; group: LabelGroup }
  | { type: 'task'; id: string; task: Task; isFirst: boolean; isLast: boolean };

interface LaterItems {
  /** Every open task in Later. */
  tasks: Task[];
  groups: LabelGroup[];
  /** Undefined without a filter, and once the filtered label has no task left. */
  selectedGroup: LabelGroup | undefined;
  /** The headings and rows that pass the label filter and the query. */
  items: LaterItem[];
}

function listGroupItems(group: LabelGroup, hasHeading: boolean): LaterItem[] {
  const { key, tasks } = group;
  const rows = tasks.map((task, index): LaterItem => ({
    type: 'task',
    id: task.id,
    task,
    isFirst: index === 0,
    isLast: index === tasks.length - 1,
  }));
  return hasHeading && rows.length > 0 ? [{ type: 'heading', id: `label:${key}`, group }, ...rows] : rows;
}

export function useLaterItems(labelKey: string | null, query: string): LaterItems {
  // Partial, so that a task added during the load shows at once.
  const laterTasks = usePartialRecords((records) => records.listByDate('task', null));
  // Finished tasks would accumulate without end.
  const tasks = useMemo(() => laterTasks.filter(({ status }) => status === 'open'), [laterTasks]);
  const groups = useMemo(() => groupTasksByLabel(sortTasksByOrder(tasks)), [tasks]);
  const selectedGroup = groups.length > 1 ? groups.find(({ key }) => key === labelKey) : undefined;
  const items = useMemo(() => {
    const hasHeadings = groups.some(({ label }) => label !== null);
    return (selectedGroup ? [selectedGroup] : groups).flatMap((group) =>
      listGroupItems({ ...group, tasks: filterTasksByQuery(group.tasks, query) }, hasHeadings),
    );
  }, [groups, selectedGroup, query]);
  return { tasks, groups, selectedGroup, items };
}
