import type { ReactElement } from 'react';

import { getTitleIcon } from '@/components/timeline/boxes/getTitleIcon';
import { Banner, ListGroup, ListRow } from '@/components/ui';
import { useNow, useTimeZone } from '@/context/TimeContext';
import type { Timebox } from '@/contracts/records';
import { isInSessionWindow } from '@/domain/timeboxes/timeboxSessions';
import { getTimeboxStatus } from '@/domain/timeboxes/timeboxStatus';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { usePartialRecords } from '@/hooks/store/useRecords';
import { getTimeboxDetails } from '@/repositories/timeboxDetails';

export function TimeboxCard({ timebox, title }: { timebox: Timebox; title: string }): ReactElement {
  const now = useNow();
  const timeZone = useTimeZone();
  const formatTime = useFormatTime();
  const status = usePartialRecords((records) =>
    getTimeboxStatus(getTimeboxDetails(records, timebox, timeZone), now),
  );
  const times = `${formatTime(timebox.start)} – ${formatTime(timebox.end)}`;
  const isOutsideSessionWindow =
    (status === 'planned' || status === 'missed') && !isInSessionWindow(now, timebox);
  const reason = now < timebox.start ? 'This timebox is still a while off' : 'This timebox has passed';
  return (
    <>
      <ListGroup>
        <ListRow
          icon={getTitleIcon(title)}
          title={title}
          subtitle={status === 'done' ? `${times} · Done` : times}
        />
      </ListGroup>
      {isOutsideSessionWindow && (
        <Banner
          icon="time-outline"
          message={`${reason}. A session now counts as focus and leaves it as it is.`}
        />
      )}
    </>
  );
}
