import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import { spacing } from '@/theme';

interface DaySwitcherProps {
  date: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function DaySwitcher({ date, onSelect }: DaySwitcherProps): ReactElement {
  const today = useToday();
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        variant="surface"
        accessibilityLabel="Previous day"
        onPress={() => onSelect(addDaysToDate(date, -1))}
      />
      <Button
        label="Back to today"
        variant="surface"
        size="small"
        onPress={() => onSelect(today)}
        style={styles.today}
      />
      <IconButton
        icon="chevron-forward"
        variant="surface"
        accessibilityLabel="Next day"
        onPress={() => onSelect(addDaysToDate(date, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  today: { flex: 1 },
});
