import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { IconButton, TabHeader } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { countDaysBetween } from '@/domain/dates/calendarDates';
import { formatDate, formatLongDate, formatRelativeDate } from '@/domain/dates/formatting';

/** Below this width, the longest date does not fit beside the three buttons. */
const LONG_DATE_MIN_WIDTH = 375;

export function TodayHeader({ date, onOpenMenu }: { date: LocalDate; onOpenMenu: () => void }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { width } = useWindowDimensions();
  const isNamedDay = Math.abs(countDaysBetween(today, date)) <= 1;
  const fullDate = width < LONG_DATE_MIN_WIDTH ? formatDate(date, 'EEE, d MMM') : formatLongDate(date);
  return (
    <TabHeader
      title={isNamedDay ? formatRelativeDate(date, today) : formatDate(date, 'd MMM')}
      subtitle={isNamedDay ? fullDate : formatDate(date, 'EEEE')}
    >
      <IconButton
        icon="add"
        variant="solid"
        accessibilityLabel="Quick capture"
        onPress={() => navigation.navigate('Capture', { date })}
      />
      <IconButton icon="ellipsis-horizontal" accessibilityLabel="More" onPress={onOpenMenu} />
    </TabHeader>
  );
}
