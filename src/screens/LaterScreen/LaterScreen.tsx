import type { ReactElement } from 'react';

import { CaptureList } from '@/components/capture/CaptureList';
import { EmptyRecordsState } from '@/components/sync/EmptyRecordsState';
import { Screen, StackHeader } from '@/components/ui';
import type { RootScreenProps } from '@/navigation/routes';

export function LaterScreen({ route }: RootScreenProps<'Later'>): ReactElement {
  return (
    <Screen>
      <StackHeader title="Later" />
      <CaptureList
        listDate={null}
        moveDate={route.params.date}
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
