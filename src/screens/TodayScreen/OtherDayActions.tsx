import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { spacing } from '@/theme';

interface OtherDayActionsProps {
  date: LocalDate;
  isEmpty: boolean;
  onPlan: () => void;
  onSelectDate: (date: LocalDate) => void;
}

/** Replaces the top card on a day other than today. */
export function OtherDayActions({ date, isEmpty, onPlan, onSelectDate }: OtherDayActionsProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const dayAction =
    date < today
      ? { label: 'Retrospect', onPress: () => navigation.navigate('Retrospect', { date }) }
      : { label: 'Plan this day', onPress: onPlan };
  return (
    <View style={styles.row}>
      <Button
        label="Back to today"
        variant="surface"
        size="small"
        onPress={() => onSelectDate(today)}
        style={styles.button}
      />
      {!isEmpty && <Button {...dayAction} size="small" style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
