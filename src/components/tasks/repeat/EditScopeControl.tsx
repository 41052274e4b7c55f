import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Chip, Typography } from '@/components/ui';
import { COMPACT_FONT_SCALE_LIMIT, MOTION_DURATION_MS, spacing } from '@/theme';

import type { EditScopeState } from './useEditScope';

/** Appears with the first edit of a repeating task, and interrupts nothing. */
export function EditScopeControl({ editScope }: { editScope: EditScopeState }): ReactElement | null {
  const { isAsked, scope, setScope } = editScope;
  if (!isAsked) return null;
  return (
    <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} aria-live="polite">
      <Typography variant="captionStrong" tone="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        This task repeats. Save your changes for
      </Typography>
      <View style={styles.choices}>
        <Chip label="This one" isSelected={scope === 'one'} onPress={() => setScope('one')} />
        <Chip
          label="This and following"
          icon="repeat"
          isSelected={scope === 'following'}
          onPress={() => setScope('following')}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
