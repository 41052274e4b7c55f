import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { DatePickerSheet, ListRow, Sheet } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { formatLongDate } from '@/domain/dates/formatting';

import { NearbyDays } from './NearbyDays';

interface DayMenuSheetProps {
  date: LocalDate;
  onSelectDate: (date: LocalDate) => void;
  onShift: () => void;
  onShowTasks: () => void;
  onClose: () => void;
}

/** Keeps every action of the day reachable, whichever one the contextual row offers. */
export function DayMenuSheet({
  date,
  onSelectDate,
  onShift,
  onShowTasks,
  onClose,
}: DayMenuSheetProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const [isPickingDate, setIsPickingDate] = useState(false);

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  const selectDate = (nextDate: LocalDate): void => closeAndRun(() => onSelectDate(nextDate));
  if (isPickingDate) {
    return <DatePickerSheet title="Go to a day" value={date} onSelect={selectDate} onClose={onClose} />;
  }
  return (
    <Sheet title={formatLongDate(date)} onClose={onClose}>
      <NearbyDays date={date} onSelect={selectDate} />
      <View>
        <ListRow icon="calendar" title="Go to another day" onPress={() => setIsPickingDate(true)} />
        <ListRow icon="list" title="Tasks" onPress={() => closeAndRun(onShowTasks)} />
        <ListRow
          icon="timer"
          title="Focus without a task"
          onPress={() => closeAndRun(() => navigation.navigate('FocusSetup'))}
        />
        {date === today && (
          <ListRow
            icon="play-forward"
            tone="priority"
            title="Shift the rest of my day"
            onPress={() => closeAndRun(onShift)}
          />
        )}
        <ListRow
          icon="moon"
          tone="routine"
          title="Retrospect"
          // Without a date, Retrospect offers yesterday in the small hours.
          onPress={() =>
            closeAndRun(() => navigation.navigate('Retrospect', date < today ? { date } : undefined))
          }
        />
      </View>
    </Sheet>
  );
}
