import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Typography } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import type { Routine } from '@/contracts/records';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import { radii, spacing } from '@/theme';

const VISIBLE_STEP_COUNT = 5;

/** A bar of the steps' lengths, and the first steps by name. Each has the icon and colour of its title. */
export function StepPreview({ steps }: Pick<Routine, 'steps'>): ReactElement | null {
  const colors = useColors();
  const items = steps.map((step) => ({ ...step, ...getTaskAppearance({ title: step.title }) }));
  const hiddenCount = steps.length - VISIBLE_STEP_COUNT;
  if (steps.length === 0) return null;
  return (
    <>
      <View style={styles.bar}>
        {items.map(({ id, minutes, color }) => (
          <View key={id} style={[styles.segment, { flex: minutes, backgroundColor: colors[color].base }]} />
        ))}
      </View>
      <View style={styles.steps}>
        {items.slice(0, VISIBLE_STEP_COUNT).map(({ id, title, icon, color }) => (
          <View key={id} style={styles.step}>
            <Icon name={icon} size={14} color={colors[color].base} />
            <Typography variant="caption" tone="secondary" numberOfLines={1} style={styles.title}>
              {title}
            </Typography>
          </View>
        ))}
        {hiddenCount > 0 && (
          <Typography variant="caption" tone="secondary">{`+${hiddenCount} more`}</Typography>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3, overflow: 'hidden' },
  segment: { minWidth: 4, height: 6, borderRadius: radii.pill },
  steps: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  step: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 2 },
  title: { flexShrink: 1 },
});
