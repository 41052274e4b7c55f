import type { ReactElement } from 'react';

import { Screen, StackHeader } from '@/components/ui';

export function HabitDetailScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="HabitDetail" />
    </Screen>
  );
}
