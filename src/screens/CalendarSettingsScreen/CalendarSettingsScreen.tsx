import type { ReactElement } from 'react';

import { Screen, StackHeader } from '@/components/ui';

export function CalendarSettingsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="CalendarSettings" />
    </Screen>
  );
}
