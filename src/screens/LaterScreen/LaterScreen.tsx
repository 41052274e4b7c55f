import type { ReactElement } from 'react';

import { Screen, StackHeader } from '@/components/ui';

export function LaterScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Later" />
    </Screen>
  );
}
