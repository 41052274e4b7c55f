import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DayMarks, PressableArea, Typography } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { addDaysToDate, getWeekStart, listDates } from '@/domain/dates/calendarDates';
import { formatDate, formatLongDate } from '@/domain/dates/formatting';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, MOTION_DURATION_MS, radii, spacing } from '@/theme';

const WEEK_DAY_COUNT = 7;
const ACTIVATION_DISTANCE = 12;
const MIN_SWIPE_DISTANCE = 48;

interface WeekStripProps {
  date: LocalDate;
  onSelectDate: (date: LocalDate) => void;
}

/** The week of `date`. A swipe selects the same weekday of the adjacent week. */
export function WeekStrip({ date, onSelectDate }: WeekStripProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const isNarrow = useIsNarrowWindow();
  const offsetX = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const stepWeek = (direction: number): void => onSelectDate(addDaysToDate(date, direction * WEEK_DAY_COUNT));
  const swipe = Gesture.Pan()
    .withTestId('week-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        // The new week enters from the opposite side.
        offsetX.set(-translationX);
        scheduleOnRN(stepWeek, -Math.sign(translationX));
      }
      offsetX.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    });

  function renderDay(weekDate: LocalDate): ReactElement {
    const isToday = weekDate === today;
    const textProps = { maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };
    return (
      <PressableArea
        key={weekDate}
        accessibilityLabel={`Show ${formatLongDate(weekDate)}`}
        accessibilityHint={isToday ? 'Today' : undefined}
        aria-selected={weekDate === date}
        onPress={() => onSelectDate(weekDate)}
        style={[styles.day, isToday && styles.today, weekDate === date && styles.selectedDay]}
      >
        <Typography variant="micro" tone="secondary" {...textProps}>
          {formatDate(weekDate, 'EEEEE')}
        </Typography>
        <Typography variant="heading" tone={isToday ? 'accent' : 'primary'} {...textProps}>
          {formatDate(weekDate, 'd')}
        </Typography>
        <DayMarks date={weekDate} maxCount={4} />
      </PressableArea>
    );
  }

  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={[styles.strip, isNarrow && styles.narrowStrip]}>
        <Animated.View style={[styles.week, offsetStyle]}>
          {listDates(getWeekStart(date), WEEK_DAY_COUNT).map(renderDay)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createUseStyles((colors) => ({
  strip: { overflow: 'hidden', paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  narrowStrip: { paddingHorizontal: spacing.xs + 2 },
  week: { flexDirection: 'row', justifyContent: 'space-between' },
  day: {
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingBottom: spacing.xs + 2,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.accent.base },
  selectedDay: { borderColor: 'transparent', backgroundColor: colors.surfaceRaised },
}));
