import type { ReactElement } from 'react';

import { Screen, TabHeader } from '@/components/ui';

export function PlanScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Plan" subtitle="" />
    </Screen>
  );
}
