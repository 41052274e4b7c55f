import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { HabitBadge } from '@/components/habits/HabitBadge';
import { CheckCircle, Icon, PressableArea, Typography } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { Habit } from '@/contracts/records';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { useHabitStreak } from '@/components/habits/useHabitStreak';
import { formatInteger } from '@/domain/text/formatCount';
import { useHabitTone } from '@/hooks/layout/useHabitTone';
import { useDayRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { isHabitChecked, setHabitChecked } from '@/repositories/habits';
import { radii, spacing } from '@/theme';

function formatStreak(streak: number): string {
  return streak > 0 ? `${formatInteger(streak)}-day streak` : 'Start a streak today';
}

export const HabitCheckRow = memo(function HabitCheckRow({ habit }: { habit: Habit }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const context = useWriteContext();
  const today = useToday();
  const tone = useHabitTone(habit.color);
  const streak = useHabitStreak(habit.id);
  const isChecked = useDayRecords([today], (records) => isHabitChecked(records, habit.id, today)) ?? false;
  const streakText = streak === null ? null : formatStreak(streak);

  return (
    <View style={styles.row}>
      <PressableArea
        accessibilityLabel={streakText === null ? habit.name : `${habit.name}, ${streakText}`}
        accessibilityHint="Opens its calendar"
        onPress={() => navigation.navigate('HabitDetail', { habitId: habit.id })}
        style={styles.details}
      >
        <HabitBadge habit={habit} size={40} />
        <View style={styles.text}>
          <Typography variant="bodyStrong" numberOfLines={2}>
            {habit.name}
          </Typography>
          {streak === null ? (
            <View style={styles.streakSkeleton} />
          ) : (
            <View style={styles.streak}>
              {streak > 0 && (
                <Icon name={isChecked ? 'flame' : 'flame-outline'} size={13} color={tone.base} />
              )}
              <Typography variant="caption" tone="secondary">
                {streakText}
              </Typography>
            </View>
          )}
        </View>
      </PressableArea>
      <CheckCircle
        // The list recycles rows, and a recycled mark would animate as if it had been checked.
        key={habit.id}
        accessibilityLabel={`${habit.name} today`}
        size={32}
        color={tone.base}
        isChecked={isChecked}
        onToggle={() => setHabitChecked(context, habit.id, today, !isChecked)}
      />
    </View>
  );
});

const useStyles = createUseStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  details: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, minHeight: 60, justifyContent: 'center', paddingVertical: spacing.sm },
  streak: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  streakSkeleton: {
    width: 88,
    height: 10,
    marginVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
}));
