import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIs24HourClock } from '@/context/TimeContext';
import type { LocalTime } from '@/contracts/records';
import { toLocalTime, toMinuteOfDay } from '@/domain/dates/wallClock';
import { spacing } from '@/theme';

import { NumberGrid } from './NumberGrid';
import { SegmentedControl } from './SegmentedControl';

const MERIDIEM_OPTIONS = [
  { value: 'am', label: 'AM' },
  { value: 'pm', label: 'PM' },
] as const;

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

interface TimeGridProps {
  value: LocalTime;
  minuteStep: 5 | 15;
  onChange: (time: LocalTime) => void;
}

/** Picks any time in two taps, with no wheel to scroll. */
export function TimeGrid({ value, minuteStep, onChange }: TimeGridProps): ReactElement {
  const is24HourClock = useIs24HourClock();
  const hour = Math.floor(toMinuteOfDay(value) / 60);
  const minute = toMinuteOfDay(value) % 60;
  const firstHour = is24HourClock || hour < 12 ? 0 : 12;
  const selectHour = (nextHour: number): void => onChange(toLocalTime(nextHour * 60 + minute));
  return (
    <View style={styles.picker}>
      {!is24HourClock && (
        <SegmentedControl
          isOnSurface
          options={MERIDIEM_OPTIONS}
          value={hour < 12 ? 'am' : 'pm'}
          onChange={(meridiem) => selectHour((hour % 12) + (meridiem === 'pm' ? 12 : 0))}
        />
      )}
      <NumberGrid
        title="Hour"
        numbers={Array.from({ length: is24HourClock ? 24 : 12 }, (_, index) => firstHour + index)}
        selectedNumber={hour}
        formatNumber={is24HourClock ? formatTwoDigits : (number) => String(number % 12 || 12)}
        onSelect={selectHour}
      />
      <NumberGrid
        title="Minute"
        numbers={Array.from({ length: 60 / minuteStep }, (_, index) => index * minuteStep)}
        selectedNumber={minute}
        formatNumber={formatTwoDigits}
        onSelect={(nextMinute) => onChange(toLocalTime(hour * 60 + nextMinute))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { gap: spacing.md } });
