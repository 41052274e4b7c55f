import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip, Typography } from '@/components/ui';
import type { LocalTime } from '@/contracts/records';
import { formatDuration } from '@/domain/dates/formatting';
import { getLocalTime } from '@/domain/dates/wallClock';
import { listFreeStarts } from '@/domain/scheduling/listFreeStarts';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

const MAX_SLOT_COUNT = 8;

interface FreeSlotChipsProps {
  schedule: DaySchedule;
  durationMinutes: number;
  onSelect: (time: LocalTime) => void;
}

export function FreeSlotChips({ schedule, durationMinutes, onSelect }: FreeSlotChipsProps): ReactElement {
  const formatTime = useFormatTime();
  const isLoading = schedule.calendarStatus === 'loading';
  const times = listFreeStarts(isLoading ? [] : schedule.freeWindows, durationMinutes)
    .slice(0, MAX_SLOT_COUNT)
    .map((start) => getLocalTime(start, schedule.axis.timeZone));
  return (
    <View>
      <Typography variant="captionStrong" tone="secondary">
        Next free for {formatDuration(durationMinutes)}
      </Typography>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        {times.map((time, index) => (
          <Chip
            key={index}
            isDashed
            label={formatTime(time)}
            accessibilityLabel={`Free at ${formatTime(time)}`}
            onPress={() => onSelect(time)}
          />
        ))}
        {times.length === 0 && (
          <Typography variant="callout" tone="secondary">
            {isLoading ? 'Checking your calendar…' : 'None left. Pick any time below.'}
          </Typography>
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.gutter },
  chips: {
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.gutter,
  },
});
