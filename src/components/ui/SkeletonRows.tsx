import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '@/hooks/createUseStyles';
import { radii, spacing } from '@/theme';

interface SkeletonRowsProps {
  rowCount?: number;
  rowHeight?: number;
}

export function SkeletonRows({ rowCount = 3, rowHeight = 56 }: SkeletonRowsProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" accessibilityLabel="Loading" style={styles.rows}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { height: rowHeight, opacity: 1 - index / (rowCount + 1) }]} />
      ))}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  rows: { gap: spacing.md },
  row: { borderRadius: radii.md, backgroundColor: colors.divider },
}));
