import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon, PressableArea, Typography } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { useTimeZone, useToday } from '@/context/TimeContext';
import { formatDuration, formatRelativeDate } from '@/domain/dates/formatting';
import { getDurationMinutes } from '@/domain/dates/intervals';
import { getWorkingInterval } from '@/domain/dates/workingHours';
import type { UpcomingDay } from '@/domain/planning/upcoming';
import { formatCount } from '@/domain/text/formatCount';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { useCalendarStatus } from '@/hooks/schedule/useCalendarEvents';
import { useSettings } from '@/hooks/store/useSettings';
import { useIsFirstSyncPending } from '@/hooks/store/useSyncStatus';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

/** Column widths at a `fontScale` of 1. They give each day a bar of the same length, so that loads compare. */
const NAME_WIDTH = 92;
const LOAD_WIDTH = 48;

/** The day's name, its load against the working hours, and a button that adds to it. */
export function DayHeading({ day: { date, items, load } }: { day: UpcomingDay }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const navigation = useNavigation();
  const scale = Math.min(useWindowDimensions().fontScale, COMPACT_FONT_SCALE_LIMIT);
  const name = formatRelativeDate(date, useToday());
  const workingMinutes = getDurationMinutes(
    getWorkingInterval(date, useSettings().workingHours, useTimeZone()),
  );
  const isFirstSyncPending = useIsFirstSyncPending();
  const calendarStatus = useCalendarStatus(date);
  const loadMinutes = load.reduce((total, { minutes }) => total + minutes, 0);

  function describeLoad(): string {
    if (loadMinutes > 0) return formatDuration(loadMinutes);
    const taskCount = items.filter(({ kind }) => kind === 'task').length;
    if (taskCount > 0) return formatCount(taskCount, 'task');
    return isFirstSyncPending || calendarStatus !== 'ready' ? '' : 'Free';
  }
  const loadText = describeLoad();

  return (
    <View style={styles.row}>
      <PressableArea
        accessibilityLabel={loadText ? `${name}, ${loadText}` : name}
        accessibilityHint="Opens the day"
        onPress={() => navigation.navigate('Tabs', { screen: 'Today', params: { date } }, { pop: true })}
        style={styles.day}
      >
        <Typography
          variant="bodyStrong"
          role="heading"
          style={{ minWidth: NAME_WIDTH * scale }}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {name}
        </Typography>
        <View style={styles.track}>
          {load.map(({ color, minutes }) => (
            <View key={color} style={{ flex: minutes, backgroundColor: colors[color].base }} />
          ))}
          {loadMinutes < workingMinutes && <View style={{ flex: workingMinutes - loadMinutes }} />}
        </View>
        <Typography
          variant="caption"
          tone="secondary"
          style={[styles.load, { minWidth: LOAD_WIDTH * scale }]}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {loadText}
        </Typography>
      </PressableArea>
      <PressableArea
        accessibilityLabel={`Add to ${name}`}
        onPress={() => navigation.navigate('Capture', { date })}
        style={styles.addButton}
      >
        <Icon name="add" size={24} tone="accent" />
      </PressableArea>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  row: { flexDirection: 'row', paddingLeft: spacing.xs + 2, paddingRight: spacing.xs },
  day: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm + 2 },
  track: {
    flex: 1,
    height: 6,
    flexDirection: 'row',
    gap: 1,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  load: { textAlign: 'right' },
  addButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
