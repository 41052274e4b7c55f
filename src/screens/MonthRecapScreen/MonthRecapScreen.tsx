import type { ReactElement } from 'react';

import { Screen, StackHeader } from '@/components/ui';

export function MonthRecapScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="MonthRecap" />
    </Screen>
  );
}
