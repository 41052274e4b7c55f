import type { ReactElement } from 'react';

import { Icon, ListGroup, ListRow } from '@/components/ui';
import { formatDuration } from '@/domain/dates/formatting';
import { getDurationMinutes } from '@/domain/dates/intervals';
import type { TimeboxEntry } from '@/domain/scheduling/scheduleEntries';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';

export function DayAgenda({ timeboxes }: { timeboxes: readonly TimeboxEntry[] }): ReactElement {
  const formatTime = useFormatTime();
  return (
    <ListGroup title="Your timeboxes">
      {timeboxes.map((timebox) => {
        const { id, title, start, isPriority } = timebox;
        const { icon, color } = getTaskAppearance(timebox.task ?? timebox);
        const details = [
          formatTime(start),
          formatDuration(getDurationMinutes(timebox)),
          isPriority && 'Priority',
        ];
        return (
          <ListRow
            key={id}
            icon={icon}
            tone={color}
            title={title}
            subtitle={details.filter(Boolean).join(' · ')}
            trailing={isPriority && <Icon name="star" size={16} tone="priority" />}
          />
        );
      })}
    </ListGroup>
  );
}
