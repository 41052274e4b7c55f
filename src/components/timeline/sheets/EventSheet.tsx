import type { ReactElement } from 'react';

import { ListRow, Sheet } from '@/components/ui';

interface EventSheetProps {
  title: string;
  times: string;
  isBusy: boolean;
  onClose: () => void;
}

export function EventSheet({ title, times, isBusy, onClose }: EventSheetProps): ReactElement {
  const effect = isBusy ? 'Tidebox plans around it.' : 'It takes none of your free time.';
  return (
    <Sheet title={title} subtitle={times} onClose={onClose}>
      <ListRow
        icon="calendar"
        tone="event"
        title="From your calendar"
        subtitle={`${effect} To change it, use your calendar app.`}
      />
    </Sheet>
  );
}
