import type { ReactElement } from 'react';

import { Banner, ListGroup, ListRow } from '@/components/ui';
import { useNow, useTimeZone, useToday } from '@/context/TimeContext';
import type { Timebox } from '@/contracts/records';
import { formatDayPrefix } from '@/domain/dates/formatting';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import { isInSessionWindow } from '@/domain/timeboxes/timeboxSessions';
import { getTimeboxStatus } from '@/domain/timeboxes/timeboxStatus';
import { useFormatInterval } from '@/hooks/schedule/useFormatTime';
import { usePartialRecords, useRecords } from '@/hooks/store/useRecords';
import { getTimeboxDetails } from '@/repositories/timeboxDetails';

export function TimeboxCard({ timebox, title }: { timebox: Timebox; title: string }): ReactElement {
  const now = useNow();
  const timeZone = useTimeZone();
  const today = useToday();
  const formatInterval = useFormatInterval();
  const status = usePartialRecords((records) =>
    getTimeboxStatus(getTimeboxDetails(records, timebox, timeZone), now),
  );
  const task = useRecords((records) => timebox.taskId && records.getRecord('task', timebox.taskId));
  const { icon, color } = getTaskAppearance(task || { title });
  const times = formatDayPrefix(timebox.start, [today], timeZone) + formatInterval(timebox);
  const isOutsideSessionWindow =
    (status === 'planned' || status === 'missed') && !isInSessionWindow(now, timebox);
  const notice =
    now < timebox.start
      ? 'This timebox is later on. If you start now, it stays planned.'
      : 'This timebox has passed. If you start now, the minutes still count.';
  return (
    <>
      <ListGroup>
        <ListRow
          icon={icon}
          tone={color}
          title={title}
          subtitle={status === 'done' ? `${times} · Done` : times}
        />
      </ListGroup>
      {isOutsideSessionWindow && <Banner icon="time-outline" message={notice} />}
    </>
  );
}
