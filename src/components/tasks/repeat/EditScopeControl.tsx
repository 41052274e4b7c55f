import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { SegmentedControl, Typography } from '@/components/ui';
import { COMPACT_FONT_SCALE_LIMIT, MOTION_DURATION_MS, spacing } from '@/theme';

import type { EditScopeState } from './useEditScope';

const SCOPE_OPTIONS = [
  { value: 'one', label: 'This one' },
  { value: 'following', label: 'This and following' },
] as const;

/** Appears with the first edit of a repeating task, and interrupts nothing. */
export function EditScopeControl({ editScope }: { editScope: EditScopeState }): ReactElement | null {
  if (!editScope.isAsked) return null;
  return (
    <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} aria-live="polite" style={styles.control}>
      <Typography variant="captionStrong" tone="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        This task repeats. Save your changes for
      </Typography>
      <SegmentedControl
        isOnSurface
        options={SCOPE_OPTIONS}
        value={editScope.scope}
        onChange={editScope.setScope}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  control: { gap: spacing.xs, marginBottom: spacing.xs },
});
