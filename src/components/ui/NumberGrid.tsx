import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { PressableArea } from './PressableArea';
import { Typography } from './Typography';

/** A past cell is struck through, and a busy one has a dot. Both can still be selected. */
export type CellMark = 'past' | 'busy';

interface NumberGridProps {
  title: 'Hour' | 'Minute';
  numbers: readonly number[];
  selectedNumber: number | undefined;
  formatNumber: (value: number) => string;
  isDisabled?: boolean;
  getMark?: (value: number) => CellMark | undefined;
  onSelect: (value: number) => void;
}

export function NumberGrid({
  title,
  numbers,
  selectedNumber,
  formatNumber,
  isDisabled,
  getMark,
  onSelect,
}: NumberGridProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();

  function renderCell(value: number): ReactElement {
    const isSelected = value === selectedNumber;
    const mark = getMark?.(value);
    const unselectedColor = mark ? colors.textSecondary : colors.text;
    const color = isSelected ? colors.accent.onBase : unselectedColor;
    return (
      <PressableArea
        key={value}
        accessibilityLabel={`${title} ${formatNumber(value)}${mark ? `, ${mark}` : ''}`}
        aria-selected={isSelected}
        disabled={isDisabled}
        onPress={() => onSelect(value)}
        style={styles.target}
      >
        <View style={[styles.cell, mark && styles[mark], isSelected && styles.selectedCell]}>
          <Typography
            variant={mark ? 'callout' : 'calloutStrong'}
            color={color}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={mark === 'past' && styles.pastText}
          >
            {formatNumber(value)}
          </Typography>
          {mark === 'busy' && <View style={[styles.dot, { backgroundColor: color }]} />}
        </View>
      </PressableArea>
    );
  }

  return (
    <View>
      <Typography variant="captionStrong" tone="secondary">
        {title}
      </Typography>
      <View style={styles.grid}>{numbers.map(renderCell)}</View>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginTop: spacing.xs, marginHorizontal: -2 },
  target: { flexBasis: '16.66%', flexGrow: 1, height: MIN_TOUCH_SIZE, padding: 2 },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceSunken,
  },
  selectedCell: { backgroundColor: colors.accent.base },
  past: { backgroundColor: 'transparent' },
  pastText: { textDecorationLine: 'line-through' },
  busy: { borderWidth: 1, borderColor: colors.divider, backgroundColor: 'transparent' },
  dot: { position: 'absolute', bottom: 3, width: 5, height: 5, borderRadius: radii.pill },
}));
