import type { ReactElement } from 'react';

import { Screen } from '@/components/ui';
import type { TabScreenProps } from '@/navigation/routes';

import { DayView } from './DayView';
import { useLinkedTimebox } from './useLinkedTimebox';
import { useViewedDate } from './useViewedDate';

export function TodayScreen(screenProps: TabScreenProps<'Today'>): ReactElement {
  const [date, setDate] = useViewedDate(screenProps);
  useLinkedTimebox(screenProps);
  return (
    <Screen>
      <DayView key={date} date={date} onSelectDate={setDate} />
    </Screen>
  );
}
