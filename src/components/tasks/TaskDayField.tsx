import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, DatePickerSheet, Typography } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import { formatListName } from '@/domain/tasks/taskMessages';
import { spacing } from '@/theme';

interface TaskDayFieldProps {
  value: LocalDate | null;
  onChange: (date: LocalDate | null) => void;
}

export function TaskDayField({ value, onChange }: TaskDayFieldProps): ReactElement {
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const shortcuts = [today, addDaysToDate(today, 1), null];
  const isOtherDay = !shortcuts.includes(value);
  return (
    <View>
      <Typography variant="captionStrong" tone="secondary">
        Day
      </Typography>
      <View style={styles.chips}>
        {shortcuts.map((date) => (
          <Chip
            key={date ?? 'later'}
            label={formatListName(date, today)}
            isSelected={date === value}
            onPress={() => onChange(date)}
          />
        ))}
        <Chip
          icon="calendar-outline"
          label={isOtherDay ? formatListName(value, today) : 'Pick'}
          accessibilityLabel={isOtherDay ? `${formatListName(value, today)}. Pick a day` : 'Pick a day'}
          isSelected={isOtherDay}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      {isPickerOpen && (
        <DatePickerSheet
          title="Pick a day"
          value={value}
          onSelect={(date) => {
            setIsPickerOpen(false);
            onChange(date);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
