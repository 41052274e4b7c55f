import type { ReactElement } from 'react';

import { Screen, TabHeader } from '@/components/ui';

export function RoutinesScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Routines" subtitle="" />
    </Screen>
  );
}
