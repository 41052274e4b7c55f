import type { ReactElement } from 'react';

import { Screen, StackHeader } from '@/components/ui';

export function FocusSessionScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="FocusSession" />
    </Screen>
  );
}
