import type { ReactElement } from 'react';

import { Screen, StackHeader } from '@/components/ui';

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Settings" />
    </Screen>
  );
}
