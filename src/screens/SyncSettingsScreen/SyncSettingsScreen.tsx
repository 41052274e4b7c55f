import type { ReactElement } from 'react';

import { Screen, StackHeader } from '@/components/ui';

export function SyncSettingsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="SyncSettings" />
    </Screen>
  );
}
