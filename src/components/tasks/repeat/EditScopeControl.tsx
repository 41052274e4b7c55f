import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Chip, Typography } from '@/components/ui';
import { useIsNarrowForText } from '@/hooks/layout/useIsNarrowForText';
import { COMPACT_FONT_SCALE_LIMIT, MOTION_DURATION_MS, spacing } from '@/theme';

import type { EditScopeState } from './useEditScope';

/** Appears with the first edit of a repeating task, and interrupts nothing. */
export function EditScopeControl({ editScope }: { editScope: EditScopeState }): ReactElement | null {
  const { isAsked, scope, setScope } = editScope;
  const isNarrowForText = useIsNarrowForText();
  if (!isAsked) return null;
  return (
    <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} aria-live="polite">
      <Typography variant="captionStrong" tone="secondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
        {isNarrowForText ? 'Save your changes for' : 'This task repeats. Save your changes for'}
      </Typography>
      <View style={styles.choices}>
        <Chip
          label="This one"
          isCompact={isNarrowForText}
          isSelected={scope === 'one'}
          onPress={() => setScope('one')}
        />
        <Chip
          label="This and following"
          icon={isNarrowForText ? undefined : 'repeat'}
          isCompact={isNarrowForText}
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
