import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { DatePickerSheet, IconButton, TabHeader } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { countDaysBetween } from '@/domain/dates/calendarDates';
import { formatDate, formatRelativeDate } from '@/domain/dates/formatting';

import { DayMenuSheet } from './DayMenuSheet';

/** The window width, at a `fontScale` of 1, from which the subtitle fits beside the title. */
const MIN_WIDTH_FOR_SUBTITLE = 375;

interface TodayHeaderProps {
  date: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  onShift: () => void;
}

function getHeading(date: LocalDate, today: LocalDate): { title: string; subtitle: string } {
  if (date === today) return { title: 'Today', subtitle: formatDate(date, 'EEE d MMM') };
  const isAdjacentDay = Math.abs(countDaysBetween(today, date)) === 1;
  const subtitle = isAdjacentDay ? formatRelativeDate(date, today) : formatDate(date, 'EEE');
  return { title: formatDate(date, 'd MMM'), subtitle };
}

export function TodayHeader({ date, onSelectDate, onShift }: TodayHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { title, subtitle } = getHeading(date, useToday());
  const { width, fontScale } = useWindowDimensions();
  const [openSheet, setOpenSheet] = useState<'menu' | 'datePicker' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <TabHeader
        isInline
        title={title}
        subtitle={width / fontScale < MIN_WIDTH_FOR_SUBTITLE ? undefined : subtitle}
        onPressTitle={() => setOpenSheet('datePicker')}
      >
        <IconButton
          icon="calendar-outline"
          accessibilityLabel="Upcoming"
          onPress={() => navigation.navigate('Upcoming')}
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
