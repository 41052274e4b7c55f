import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';
import { useViewedDate } from '@/hooks/schedule/useViewedDate';
import type { TabScreenProps } from '@/navigation/routes';

import { DayView } from './DayView';
import { useLinkedTimebox } from './useLinkedTimebox';

export function TodayScreen(screenProps: TabScreenProps<'Today'>): ReactElement {
  const date = useViewedDate();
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
