import type { ReactElement } from 'react';

import { CaptureList } from '@/components/capture/CaptureList';
import { EmptyRecordsState } from '@/components/sync/EmptyRecordsState';
import { Screen, StackHeader } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import { useViewedDate } from '@/hooks/schedule/useViewedDate';

export function LaterScreen(): ReactElement {
  const date = useViewedDate(useToday());
  return (
    <Screen>
      <StackHeader title="Later" />
      <CaptureList
        listDate={null}
        moveDate={date}
        placeholder="Add a thought for later"
        emptyState={
          <EmptyRecordsState
            icon="file-tray"
            title="Nothing waiting"
            message="Keep thoughts here until they have a day. One tap brings them into your plan."
          />
        }
      />
    </Screen>
  );
}
