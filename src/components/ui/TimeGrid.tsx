import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import { useIs24HourClock } from '@/context/TimeContext';
import type { LocalTime } from '@/contracts/records';
import { toLocalTime, toMinuteOfDay } from '@/domain/dates/wallClock';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { PressableArea } from './PressableArea';
import { SegmentedControl } from './SegmentedControl';
import { Typography } from './Typography';

const MERIDIEM_OPTIONS = [
  { value: 'am', label: 'AM' },
  { value: 'pm', label: 'PM' },
] as const;

interface NumberGridProps {
  title: 'Hour' | 'Minute';
  numbers: number[];
  selectedNumber: number;
  formatNumber: (value: number) => string;
  onSelect: (value: number) => void;
}

function NumberGrid({
  title,
  numbers,
  selectedNumber,
  formatNumber,
  onSelect,
}: NumberGridProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View>
      <Typography variant="captionStrong" tone="secondary">
        {title}
      </Typography>
      <View style={styles.grid}>
        {numbers.map((value) => (
          <PressableArea
            key={value}
            accessibilityLabel={`${title} ${formatNumber(value)}`}
            aria-selected={value === selectedNumber}
            onPress={() => onSelect(value)}
            style={styles.target}
          >
            <View style={[styles.cell, value === selectedNumber && styles.selectedCell]}>
              <Typography
                variant="calloutStrong"
                color={value === selectedNumber ? colors.accent.onBase : undefined}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {formatNumber(value)}
              </Typography>
            </View>
          </PressableArea>
        ))}
      </View>
    </View>
  );
}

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
  const styles = useStyles();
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

const useStyles = createUseStyles((colors) => ({
  picker: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginTop: spacing.xs, marginHorizontal: -2 },
  target: { flexBasis: '16.66%', flexGrow: 1, height: MIN_TOUCH_SIZE, padding: 2 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceSunken,
  },
  selectedCell: { backgroundColor: colors.accent.base },
}));
