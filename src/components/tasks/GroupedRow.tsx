import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { radii, spacing } from '@/theme';

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

interface GroupedRowProps extends RowPosition {
  hasDivider?: boolean;
  children: ReactNode;
}

/** One segment of a card, for virtualized lists whose rows share no parent view. */
export function GroupedRow({
  isFirst,
  isLast,
  hasDivider = !isLast,
  children,
}: GroupedRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast ? styles.lastRow : styles.overlappedRow]}>
      {children}
      {hasDivider && <View style={styles.divider} />}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  row: {
    overflow: 'hidden',
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colors.surfaceBorder,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  lastRow: {
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
  // FlashList ignores a 1 px change in a row's height. The row extends under the next one, so that no gap shows.
  overlappedRow: { paddingBottom: 1, marginBottom: -1 },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.divider },
}));
