import type { ReactElement } from 'react';

import { getTitleIcon } from '@/components/timeline/getTitleIcon';
import { Icon, ListGroup, ListRow } from '@/components/ui';
import type { Timebox } from '@/contracts/records';
import { formatDuration } from '@/domain/dates/formatting';
import { getDurationMin } from '@/domain/dates/intervals';
import { useFormatTime } from '@/hooks/useFormatTime';
import { useRecords } from '@/hooks/useRecords';
import { getTimeboxTitle } from '@/repositories/timeboxes';

interface AgendaRowProps {
  timebox: Timebox;
  isPriority: boolean;
}

function AgendaRow({ timebox, isPriority }: AgendaRowProps): ReactElement {
  const formatTime = useFormatTime();
  const title = useRecords((records) => getTimeboxTitle(records, timebox));
  return (
    <ListRow
      icon={getTitleIcon(title)}
      tone={isPriority ? 'priority' : 'accent'}
      title={title}
      subtitle={[
        formatTime(timebox.start),
        formatDuration(getDurationMin(timebox)),
        ...(isPriority ? ['Priority'] : []),
      ].join(' · ')}
      trailing={isPriority && <Icon name="star" size={16} tone="priority" />}
    />
  );
}

interface DayAgendaProps {
  timeboxes: readonly Timebox[];
  priorityTaskIds: readonly string[];
}

export function DayAgenda({ timeboxes, priorityTaskIds }: DayAgendaProps): ReactElement {
  return (
    <ListGroup title="Your schedule">
      {timeboxes.map((timebox) => (
        <AgendaRow
          key={timebox.id}
          timebox={timebox}
          isPriority={priorityTaskIds.includes(timebox.taskId ?? '')}
        />
      ))}
    </ListGroup>
  );
}
