import { useState, type ReactElement } from 'react';

import { useDeferredToday } from '@/components/timeline/useDeferredToday';
import { usePanelColor } from '@/components/timeline/usePanelColor';
import { Screen } from '@/components/ui';
import type { LocalDate } from '@/contracts/records';
import { useIsShortWindow } from '@/hooks/layout/useIsShortWindow';
import { useViewedDate } from '@/hooks/schedule/useViewedDate';
import type { TabScreenProps } from '@/navigation/routes';

import { DayView } from './DayView';
import { TodayHeader } from './TodayHeader';
import { useLinkedShift } from './useLinkedShift';
import { useLinkedTimebox } from './useLinkedTimebox';
import { WeekStrip } from './WeekStrip';

export function TodayScreen(screenProps: TabScreenProps<'Today'>): ReactElement {
  const date = useViewedDate(useDeferredToday());
  /** The date whose shift is being previewed. */
  const [shiftDate, setShiftDate] = useState<LocalDate | null>(null);
  const isShifting = shiftDate === date;
  const isShortWindow = useIsShortWindow();
  const panelColor = usePanelColor();
  useLinkedTimebox(screenProps);
  useLinkedShift(screenProps, () => setShiftDate(date));

  function selectDate(nextDate: LocalDate): void {
    setShiftDate(null);
    screenProps.navigation.setParams({ date: nextDate });
  }

  return (
    <Screen bottomColor={panelColor}>
      <TodayHeader date={date} onSelectDate={selectDate} onShift={() => setShiftDate(date)} />
      {!(isShifting && isShortWindow) && <WeekStrip date={date} onSelectDate={selectDate} />}
      <DayView
        key={date}
        date={date}
        isShifting={isShifting}
        onShiftingChange={(shouldShift) => setShiftDate(shouldShift ? date : null)}
        onSelectDate={selectDate}
      />
    </Screen>
  );
}
