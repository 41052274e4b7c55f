import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { DatePickerSheet, IconButton, TabHeader } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { countDaysBetween } from '@/domain/dates/calendarDates';
import { formatDate, formatLongDate, formatRelativeDate } from '@/domain/dates/formatting';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';

import { DayMenuSheet } from './DayMenuSheet';

interface TodayHeaderProps {
  date: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  onShift: () => void;
}

/** On a narrow window, only short names fit beside the three buttons. */
function getHeading(
  date: LocalDate,
  today: LocalDate,
  isNarrow: boolean,
): { title: string; subtitle: string } {
  const isNamedDay = Math.abs(countDaysBetween(today, date)) <= (isNarrow ? 0 : 1);
  if (!isNamedDay) return { title: formatDate(date, 'd MMM'), subtitle: formatDate(date, 'EEEE') };
  const subtitle = isNarrow ? formatDate(date, 'EEE, d MMM') : formatLongDate(date);
  return { title: formatRelativeDate(date, today), subtitle };
}

export function TodayHeader({ date, onSelectDate, onShift }: TodayHeaderProps): ReactElement {
  const navigation = useNavigation();
  const heading = getHeading(date, useToday(), useIsNarrowWindow());
  const [openSheet, setOpenSheet] = useState<'menu' | 'datePicker' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <TabHeader {...heading} onPressTitle={() => setOpenSheet('datePicker')}>
        <IconButton
          icon="add"
          variant="solid"
          accessibilityLabel="Quick capture"
          onPress={() => navigation.navigate('Capture', { date })}
        />
        <IconButton
          icon="ellipsis-horizontal"
          accessibilityLabel="More"
          onPress={() => setOpenSheet('menu')}
        />
      </TabHeader>
      {openSheet === 'menu' && <DayMenuSheet date={date} onShift={onShift} onClose={closeSheet} />}
      {openSheet === 'datePicker' && (
        <DatePickerSheet
          title="Go to a day"
          value={date}
          onClose={closeSheet}
          onSelect={(nextDate) => {
            closeSheet();
            onSelectDate(nextDate);
          }}
        />
      )}
    </>
  );
}
