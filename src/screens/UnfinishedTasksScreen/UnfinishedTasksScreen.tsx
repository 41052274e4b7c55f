import type { ReactElement } from 'react';

import { Screen, StackHeader } from '@/components/ui';

export function UnfinishedTasksScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="UnfinishedTasks" />
    </Screen>
  );
}
