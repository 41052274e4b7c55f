import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, PressableArea, Typography } from '@/components/ui';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, spacing } from '@/theme';

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE_LIMIT };

interface AnytimeHeadingProps {
  title: string;
  /** Such as "1 of 7 done · 23 min focused". */
  summary: string;
  isExpanded: boolean;
  /** Undefined if expanding would show nothing more. */
  onToggle?: () => void;
}

export function AnytimeHeading({ title, summary, isExpanded, onToggle }: AnytimeHeadingProps): ReactElement {
  const content = (
    <>
      <Typography variant="calloutStrong" role="heading" {...TEXT_PROPS}>
        {title}
      </Typography>
      <Typography variant="caption" tone="secondary" style={styles.summary} {...TEXT_PROPS} numberOfLines={2}>
        {summary}
      </Typography>
    </>
  );
  if (!onToggle) return <View style={styles.row}>{content}</View>;
  return (
    <PressableArea
      accessibilityLabel={title}
      accessibilityHint={summary}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={styles.row}
    >
      {content}
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="accent" />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
  },
  summary: { flex: 1, textAlign: 'right' },
});
