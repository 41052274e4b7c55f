import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/ui';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { radii, spacing } from '@/theme';

import { HighlightCard } from './HighlightCard';

export function InsightSkeleton({ icon, label }: { icon: IconName; label: string }): ReactElement {
  const styles = useStyles();
  return (
    <HighlightCard icon={icon} label={label} message="Looking for patterns in your focus…">
      <View style={styles.line} />
      <View style={[styles.line, styles.shortLine]} />
    </HighlightCard>
  );
}

const useStyles = createUseStyles((colors) => ({
  line: {
    height: 14,
    marginTop: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.highlight.text,
    opacity: 0.18,
  },
  shortLine: { width: '60%' },
}));
