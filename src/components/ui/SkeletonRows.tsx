import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { radii, spacing } from '@/theme';

import { Card } from './Card';

const PULSE_ANIMATION = {
  animationName: { to: { opacity: 0.65 } },
  animationDuration: 900,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

interface SkeletonRowsProps {
  rowCount?: number;
  rowHeight?: number;
  /** True inside a card or sheet. On the gradient each row is a card. */
  isOnSurface?: boolean;
}

export function SkeletonRows({
  rowCount = 3,
  rowHeight = 64,
  isOnSurface = false,
}: SkeletonRowsProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();

  function renderRow(index: number): ReactElement {
    const rowStyle = { height: rowHeight, opacity: 1 - index / (rowCount + 1) };
    if (isOnSurface) return <View key={index} style={[styles.block, rowStyle]} />;
    return (
      <Card key={index} style={[styles.card, rowStyle]}>
        <View style={[styles.block, styles.titleLine]} />
        <View style={[styles.block, styles.detailLine]} />
      </Card>
    );
  }

  return (
    <Animated.View
      accessible
      role="progressbar"
      accessibilityLabel="Loading"
      style={[styles.rows, !isMotionReduced && PULSE_ANIMATION]}
    >
      {Array.from({ length: rowCount }, (_, index) => renderRow(index))}
    </Animated.View>
  );
}

const useStyles = createUseStyles((colors) => ({
  rows: { gap: spacing.md },
  card: { gap: spacing.sm },
  block: { borderRadius: radii.md, backgroundColor: colors.track },
  titleLine: { width: '62%', height: 14 },
  detailLine: { width: '34%', height: 10 },
}));
