import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { radii, spacing } from '@/theme';

interface CardProps extends ViewProps {
  /** Adds the shadow of a card that floats over other content. */
  isFloating?: boolean;
}

export function Card({ isFloating = false, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, isFloating && styles.floating, style]} />;
}

const useStyles = createUseStyles((colors) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
  floating: { borderColor: colors.divider, boxShadow: `0 6px 18px ${colors.shadow}` },
}));
