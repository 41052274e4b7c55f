import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip, Sheet, TimeGrid, Typography } from '@/components/ui';
import { useIs24HourClock, useNow } from '@/context/TimeContext';
import type { Instant, LocalTime } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import { formatDayPrefix } from '@/domain/dates/formatting';
import { getDurationMinutes, type Interval } from '@/domain/dates/intervals';
import { getLocalDate } from '@/domain/dates/wallClock';
import { listOverlaps } from '@/domain/scheduling/busyIntervals';
import { GRID_MINUTES } from '@/domain/scheduling/grid';
import type { TimeboxEntry } from '@/domain/scheduling/scheduleEntries';
import { formatMinute, formatMinuteRange } from '@/domain/timeline/formatting';
import { getSuggestedStart } from '@/domain/timeline/suggestedStart';
import {
  getAxisInstant,
  getAxisMinute,
  getAxisTime,
  getMinuteRange,
  getPickedMinute,
  getTimeboxInterval,
} from '@/domain/timeline/timeAxis';
import { useDaySchedule, type DaySchedule } from '@/hooks/schedule/useDaySchedule';
import { spacing } from '@/theme';

import { LengthRow } from './LengthRow';
import { PlacementButton } from './PlacementButton';

interface TimeboxTimeSheetProps {
  title: string;
  schedule: DaySchedule;
  durationMinutes: number;
  /** The timebox that is being moved. Without it the sheet suggests the first free time. */
  movedTimebox?: TimeboxEntry;
  /** The caller closes the sheet. */
  onSave: (interval: Interval) => void;
  onClose: () => void;
}

/** The tap alternative to dragging. */
export function TimeboxTimeSheet({
  title,
  schedule,
  durationMinutes: initialDurationMinutes,
  movedTimebox,
  onSave,
  onClose,
}: TimeboxTimeSheetProps): ReactElement {
  const { axis, freeWindows } = schedule;
  const now = useNow();
  const is24HourClock = useIs24HourClock();
  const [durationMinutes, setDurationMinutes] = useState(initialDurationMinutes);
  const [initialStart] = useState<Instant>(
    () => movedTimebox?.start ?? getSuggestedStart(schedule, initialDurationMinutes, now),
  );
  const [start, setStart] = useState(initialStart);
  const interval = getTimeboxInterval(start, durationMinutes);
  const range = getMinuteRange(axis, interval);
  const fittingWindows = freeWindows.filter((window) => getDurationMinutes(window) >= durationMinutes);
  const previousDate = addDaysToDate(axis.date, -1);
  const isFromPreviousDate =
    movedTimebox !== undefined &&
    (initialStart < axis.planningStart || movedTimebox.timebox.date === previousDate);
  const { busyIntervals } = useDaySchedule(start < axis.start ? previousDate : axis.date);
  const obviousDates = movedTimebox
    ? [axis.date, getLocalDate(movedTimebox.start, axis.timeZone)]
    : [axis.date];
  const dayPrefix = formatDayPrefix(start, obviousDates, axis.timeZone);
  const label = `${movedTimebox ? 'Move to' : 'Place at'} ${dayPrefix}${formatMinute(range.startMinute, is24HourClock)}`;

  function pickTime(time: LocalTime): void {
    setStart(
      getAxisInstant(
        axis,
        getPickedMinute(axis, time, getAxisMinute(axis, initialStart), isFromPreviousDate),
      ),
    );
  }

  return (
    <Sheet
      title={title}
      subtitle={dayPrefix + formatMinuteRange(range, is24HourClock)}
      onClose={onClose}
      footer={
        <PlacementButton
          label={label}
          overlaps={listOverlaps(interval, busyIntervals, movedTimebox)}
          onPress={() => onSave(interval)}
        />
      }
    >
      {fittingWindows.length > 0 && (
        <View>
          <Typography variant="captionStrong" tone="secondary">
            Free from
          </Typography>
          <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
            {fittingWindows.map((window) => {
              const time = formatMinute(getAxisMinute(axis, window.start), is24HourClock);
              return (
                <Chip
                  key={window.start}
                  label={time}
                  accessibilityLabel={`Free from ${time}`}
                  isSelected={window.start === start}
                  onPress={() => setStart(window.start)}
                />
              );
            })}
          </ScrollView>
        </View>
      )}
      <TimeGrid value={getAxisTime(range.startMinute)} minuteStep={GRID_MINUTES} onChange={pickTime} />
      <LengthRow durationMinutes={durationMinutes} onChange={setDurationMinutes} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ chips: { gap: spacing.sm } });
