import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, WeekdayPicker } from '@/components/ui';
import type { LocalDate } from '@/contracts/records';
import type { Recurrence } from '@/contracts/records/recurrence';
import { describeDays } from '@/domain/recurrence/describeRecurrence';
import { LAST_DAY_OF_MONTH, listMonthlyChoices, replaceDays } from '@/domain/recurrence/recurrenceForm';
import { formatDays, MONDAY_TO_FRIDAY } from '@/domain/routines/routineDays';
import { spacing } from '@/theme';

const WEEKDAY_PRESETS = [MONDAY_TO_FRIDAY, [0, 6]];

interface RepeatDaysProps {
  recurrence: Recurrence;
  /** The date that the monthly choices are derived from. */
  date: LocalDate;
  onChange: (recurrence: Recurrence) => void;
}

function formatMonthlyChoice(recurrence: Recurrence): string {
  return recurrence.dayOfMonth === LAST_DAY_OF_MONTH ? 'On the last day' : `On ${describeDays(recurrence)}`;
}

/** The weekdays of a weekly recurrence, or the day of a monthly one. */
export function RepeatDays({ recurrence, date, onChange }: RepeatDaysProps): ReactElement | null {
  const { frequency, weekdays, isAfterDone } = recurrence;
  if (isAfterDone) return null;

  if (frequency === 'weekly' && weekdays) {
    const setWeekdays = (days: number[]): void => {
      if (days.length > 0) onChange(replaceDays(recurrence, { weekdays: days }));
    };
    return (
      <View style={styles.weekdays}>
        <WeekdayPicker days={weekdays} tone="accent" onChange={setWeekdays} />
        <View style={styles.chips}>
          {WEEKDAY_PRESETS.map((days) => (
            <Chip
              key={days.join()}
              label={formatDays(days)}
              isSelected={formatDays(days) === formatDays(weekdays)}
              onPress={() => setWeekdays(days)}
            />
          ))}
        </View>
      </View>
    );
  }

  if (frequency !== 'monthly') return null;
  const choices = [...listMonthlyChoices(date).map((days) => replaceDays(recurrence, days)), recurrence];
  const choicesByLabel = new Map(choices.map((choice) => [formatMonthlyChoice(choice), choice]));
  return (
    <View style={styles.chips}>
      {Array.from(choicesByLabel, ([label, choice]) => (
        <Chip key={label} label={label} isSelected={choice === recurrence} onPress={() => onChange(choice)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
