import { memo, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { radii } from '@/theme';

import { getGridY } from './slotFrame';
import { useTimelineMetrics } from './useTimelineMetrics';

const CELL_DURATION_MINUTES = 30;

interface GridCellsProps {
  endMinute: number;
  onPress: (minute: number) => void;
}

/** The empty cells that add a timebox. Screen readers use the gap buttons instead. */
export const GridCells = memo(function GridCells({ endMinute, onPress }: GridCellsProps): ReactElement[] {
  const styles = useStyles();
  const { minuteHeight, inset, columnLeft } = useTimelineMetrics();
  const cellCount = Math.ceil(endMinute / CELL_DURATION_MINUTES);
  return Array.from({ length: cellCount }, (_, index) => index * CELL_DURATION_MINUTES).map((minute) => (
    <Pressable
      key={minute}
      testID={`timeline-cell-${minute}`}
      aria-hidden
      tabIndex={-1}
      onPress={() => onPress(minute)}
      style={({ pressed }) => [
        styles.cell,
        {
          top: getGridY(minute, minuteHeight),
          height: CELL_DURATION_MINUTES * minuteHeight,
          left: columnLeft,
          right: inset,
        },
        pressed && styles.pressedCell,
      ]}
    />
  ));
});

const useStyles = createUseStyles((colors) => ({
  cell: { position: 'absolute', borderRadius: radii.md },
  pressedCell: { backgroundColor: colors.divider },
}));
