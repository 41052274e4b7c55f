import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HabitBadge } from '@/components/habits/HabitBadge';
import { Card, Icon, Typography } from '@/components/ui';
import type { Habit } from '@/contracts/records';
import { formatDate } from '@/domain/dates/formatting';
import { useHabitStreak } from '@/components/habits/useHabitStreak';
import { formatInteger } from '@/domain/text/formatCount';
import { useHabitTone } from '@/hooks/layout/useHabitTone';
import { radii, spacing } from '@/theme';

export function HabitSummaryCard({ habit }: { habit: Habit }): ReactElement {
  const { base, tint, onBase } = useHabitTone(habit.color);
  const streak = useHabitStreak(habit.id);
  const streakText = streak === null ? '…' : formatInteger(streak);
  return (
    <Card style={[styles.card, { backgroundColor: base, borderColor: base }]}>
      <View style={styles.text}>
        <HabitBadge habit={habit} size={40} />
        <Typography variant="title" role="heading" color={onBase}>
          {habit.name}
        </Typography>
        <Typography variant="caption" color={onBase}>
          {habit.archived ? 'Archived' : `Since ${formatDate(habit.createdDate, 'd MMM yyyy')}`}
        </Typography>
      </View>
      {!habit.archived && (
        <View
          accessible
          accessibilityLabel={streak === null ? 'Counting your streak' : `${streakText}-day streak`}
          style={[styles.streak, { backgroundColor: tint }]}
        >
          <View style={styles.streakCount}>
            <Icon name="flame" size={20} color={base} />
            <Typography variant="display" color={base}>
              {streakText}
            </Typography>
          </View>
          <Typography variant="captionStrong" color={base}>
            day streak
          </Typography>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  streak: {
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  streakCount: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
