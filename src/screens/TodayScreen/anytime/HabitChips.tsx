import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Icon, PressableArea, Typography } from '@/components/ui';
import type { Habit, LocalDate } from '@/contracts/records';
import { useHabitTone } from '@/hooks/layout/useHabitTone';
import { useDayRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { isHabitChecked, setHabitChecked } from '@/repositories/habits';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

/** Fills the width of a phone. */
const INITIAL_CHIP_COUNT = 6;

function HabitChip({ habit, date }: { habit: Habit; date: LocalDate }): ReactElement {
  const context = useWriteContext();
  const { base, tint, onBase } = useHabitTone(habit.color);
  const isChecked = useDayRecords([date], (records) => isHabitChecked(records, habit.id, date)) ?? false;
  const color = isChecked ? onBase : base;
  return (
    <PressableArea
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={`Habit: ${habit.name}`}
      onPress={() => setHabitChecked(context, habit.id, date, !isChecked)}
      style={styles.target}
    >
      <View style={[styles.chip, { backgroundColor: isChecked ? base : tint }]}>
        <Icon name={isChecked ? 'checkmark' : 'ellipse-outline'} size={15} color={color} />
        <Typography
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.name}
        >
          {habit.name}
        </Typography>
      </View>
    </PressableArea>
  );
}

export function HabitChips({ habits, date }: { habits: readonly Habit[]; date: LocalDate }): ReactElement {
  return (
    <FlatList
      horizontal
      data={habits}
      initialNumToRender={INITIAL_CHIP_COUNT}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
      renderItem={({ item }) => <HabitChip habit={item} date={date} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.xs + 2, paddingHorizontal: spacing.gutter },
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    minHeight: 34,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  name: { maxWidth: 160 },
});
