import type { ReactElement } from 'react';

import { useDeferredToday } from '@/components/timeline/useDeferredToday';
import { Screen } from '@/components/ui';
import { useViewedDate } from '@/hooks/schedule/useViewedDate';
import type { TabScreenProps } from '@/navigation/routes';

import { DayView } from './DayView';
import { useLinkedTimebox } from './useLinkedTimebox';

export function TodayScreen(screenProps: TabScreenProps<'Today'>): ReactElement {
  const date = useViewedDate(useDeferredToday());
  useLinkedTimebox(screenProps);
  return (
    <Screen>
      <DayView
        key={date}
        date={date}
        onSelectDate={(nextDate) => screenProps.navigation.setParams({ date: nextDate })}
      />
    </Screen>
  );
}
