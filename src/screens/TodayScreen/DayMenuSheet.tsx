import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow, Sheet } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { formatLongDate } from '@/domain/dates/formatting';

interface DayMenuSheetProps {
  date: LocalDate;
  onShift: () => void;
  onClose: () => void;
}

/** Keeps every action of the day reachable, whichever one the top card offers. */
export function DayMenuSheet({ date, onShift, onClose }: DayMenuSheetProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const isToday = date === today;

  // Only a past day is named: without a date, Retrospect offers an open yesterday in the hours after midnight.
  const openRetrospect = (): void => navigation.navigate('Retrospect', date < today ? { date } : undefined);

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  return (
    <Sheet title={formatLongDate(date)} onClose={onClose}>
      <View>
        <ListRow
          icon="timer"
          title="Focus without a task"
          subtitle="Start a timer for anything"
          onPress={() => closeAndRun(() => navigation.navigate('FocusSetup'))}
        />
        {isToday && (
          <ListRow
            icon="play-forward"
            title="Shift the rest of my day"
            subtitle="Move what slipped into free time"
            onPress={() => closeAndRun(onShift)}
          />
        )}
        <ListRow
          icon="moon"
          tone="routine"
          title="Retrospect"
          subtitle="Look back and close the day"
          onPress={() => closeAndRun(openRetrospect)}
        />
        <ListRow
          icon="search"
          tone="event"
          title="Search tasks"
          subtitle="Any day, and Later"
          onPress={() => closeAndRun(() => navigation.navigate('Search'))}
        />
      </View>
    </Sheet>
  );
}
