import type { ReactElement } from 'react';

import { getTitleIcon } from '@/components/timeline/boxes/getTitleIcon';
import { ListGroup, ListRow } from '@/components/ui';
import type { Timebox } from '@/contracts/records';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';

export function TimeboxCard({ timebox, title }: { timebox: Timebox; title: string }): ReactElement {
  const formatTime = useFormatTime();
  const times = `${formatTime(timebox.start)} – ${formatTime(timebox.end)}`;
  return (
    <ListGroup>
      <ListRow
        icon={getTitleIcon(title)}
        title={title}
        subtitle={timebox.status === 'done' ? `${times} · Done` : times}
      />
    </ListGroup>
  );
}
