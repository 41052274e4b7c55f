import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Chip,
  DatePickerSheet,
  Divider,
  ListRow,
  SegmentedControl,
  Sheet,
  Stepper,
  SwitchRow,
} from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate, Task, TaskSeries } from '@/contracts/records';
import { MAX_RECURRENCE_INTERVAL, type Recurrence } from '@/contracts/records/recurrence';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import { formatRelativeDate } from '@/domain/dates/formatting';
import { PERIOD_NAMES } from '@/domain/recurrence/describeRecurrence';
import { getFirstDate } from '@/domain/recurrence/recurrenceDates';
import { fillDays, listPreviewDates, resetDays } from '@/domain/recurrence/recurrenceForm';
import { formatCount } from '@/domain/text/formatCount';
import { useIsShortForText } from '@/hooks/layout/useIsShortForText';
import { spacing } from '@/theme';

import { NextDates } from './NextDates';
import { RepeatDays } from './RepeatDays';

const FREQUENCY_OPTIONS = [
  { value: 'daily', label: 'Day' },
  { value: 'weekly', label: 'Week' },
  { value: 'monthly', label: 'Month' },
  { value: 'yearly', label: 'Year' },
] as const;

interface RepeatSheetProps {
  task: Task;
  series: TaskSeries | undefined;
  onSave: (recurrence: Recurrence, startDate: LocalDate) => void;
  onStop: () => void;
  onClose: () => void;
}

export function RepeatSheet({ task, series, onSave, onStop, onClose }: RepeatSheetProps): ReactElement {
  const isShortForText = useIsShortForText();
  const today = useToday();
  const isOpen = task.status === 'open';
  // An open task moves to the first date, which is never in the past. A finished one stays where it is.
  const initialDate = task.date === null || (isOpen && task.date < today) ? today : task.date;
  const [fromDate, setFromDate] = useState(initialDate);
  const [initialRecurrence] = useState<Recurrence>(
    series ? fillDays(series.recurrence, series.startDate) : { frequency: 'daily', interval: 1 },
  );
  const [recurrence, setRecurrence] = useState(initialRecurrence);
  const [openPicker, setOpenPicker] = useState<'start' | 'end' | null>(null);
  const { frequency, interval, endDate, isAfterDone = false } = recurrence;
  const startDate = isOpen ? getFirstDate(recurrence, fromDate) : fromDate;
  const nextDate = startDate < today ? today : addDaysToDate(startDate, 1);
  const dates = listPreviewDates(recurrence, startDate, isOpen ? startDate : nextDate);
  const isUnchanged = series !== undefined && recurrence === initialRecurrence && fromDate === initialDate;

  function selectStart(date: LocalDate): void {
    const nextFromDate = date < today ? today : date;
    setOpenPicker(null);
    setFromDate(nextFromDate);
    // Several chosen weekdays stay, and the series starts on the first of them.
    if ((recurrence.weekdays ?? []).length <= 1) setRecurrence(resetDays(recurrence, date));
  }

  function selectEnd(date: LocalDate | undefined): void {
    setOpenPicker(null);
    setRecurrence({ ...recurrence, endDate: date });
  }

  const nextDates = <NextDates dates={dates} isAfterDone={isAfterDone} />;
  // In a short window the preview scrolls with the form. Its error stays beside the disabled Save.
  const isPreviewDocked = !isShortForText || dates.length === 0;
  const footer = (
    <>
      {isPreviewDocked && nextDates}
      <View style={styles.buttons}>
        {series && <Button label="Stop repeating" variant="tinted" style={styles.button} onPress={onStop} />}
        <Button
          label="Save"
          accessibilityLabel="Save repeat"
          isDisabled={dates.length === 0}
          style={styles.button}
          onPress={isUnchanged ? onClose : () => onSave(recurrence, startDate)}
        />
      </View>
    </>
  );

  return (
    <Sheet
      title="Repeat"
      subtitle={series && 'For this one and the following'}
      footer={footer}
      onClose={onClose}
    >
      <SegmentedControl
        isOnSurface
        options={FREQUENCY_OPTIONS}
        value={frequency}
        onChange={(value) => setRecurrence(resetDays({ ...recurrence, frequency: value }, fromDate))}
      />
      <RepeatDays recurrence={recurrence} date={fromDate} onChange={setRecurrence} />
      <View>
        <ListRow
          title={isAfterDone ? 'After' : 'Every'}
          trailing={
            <Stepper
              label="interval"
              value={interval}
              min={1}
              max={MAX_RECURRENCE_INTERVAL}
              formatValue={(count) => formatCount(count, PERIOD_NAMES[frequency])}
              onChange={(value) => setRecurrence({ ...recurrence, interval: value })}
            />
          }
        />
        <Divider />
        <SwitchRow
          title="After it’s done"
          subtitle="Count from the day you finish it"
          isOn={isAfterDone}
          onChange={(isOn) => setRecurrence(resetDays({ ...recurrence, isAfterDone: isOn }, fromDate))}
        />
        <Divider />
        {isOpen && (
          <>
            <ListRow
              title="Starts"
              value={formatRelativeDate(startDate, today)}
              onPress={() => setOpenPicker('start')}
            />
            <Divider />
          </>
        )}
        <ListRow
          title="Ends"
          value={endDate ? formatRelativeDate(endDate, today) : 'Never'}
          onPress={() => setOpenPicker('end')}
        />
      </View>
      {!isPreviewDocked && nextDates}
      {openPicker === 'start' && (
        <DatePickerSheet
          title="Starts"
          value={startDate}
          onSelect={selectStart}
          onClose={() => setOpenPicker(null)}
        />
      )}
      {openPicker === 'end' && (
        <DatePickerSheet
          title="Ends"
          value={endDate ?? null}
          extraShortcut={<Chip label="Never" isSelected={!endDate} onPress={() => selectEnd(undefined)} />}
          onSelect={selectEnd}
          onClose={() => setOpenPicker(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
