import type { ReactElement } from 'react';

import { Screen, TabHeader } from '@/components/ui';

export function TodayScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Today" subtitle="" />
    </Screen>
  );
}
