import type { ReactElement } from 'react';

import { Screen, TabHeader } from '@/components/ui';

export function InsightsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Insights" subtitle="" />
    </Screen>
  );
}
