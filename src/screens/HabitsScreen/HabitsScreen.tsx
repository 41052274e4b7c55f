import type { ReactElement } from 'react';

import { Screen, TabHeader } from '@/components/ui';

export function HabitsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Habits" subtitle="" />
    </Screen>
  );
}
