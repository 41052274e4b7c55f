import { useRef, useState, type ReactElement } from 'react';
import { Pressable, View, type GestureResponderEvent } from 'react-native';

import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { radii } from '@/theme';

import { getGridY } from './slotFrame';
import { useTimelineMetrics } from './useTimelineMetrics';

const CELL_DURATION_MINUTES = 30;

interface GridCellsProps {
  endMinute: number;
  onPress: (minute: number) => void;
}

/** The empty half hours that add a timebox, as one view. Screen readers use the gap buttons instead. */
export function GridCells({ endMinute, onPress }: GridCellsProps): ReactElement {
  const styles = useStyles();
  const { minuteHeight, inset, columnLeft } = useTimelineMetrics();
  const cellHeight = CELL_DURATION_MINUTES * minuteHeight;
  const [highlightTop, setHighlightTop] = useState<number | null>(null);
  // A quick tap calls `onPress` before the state of its `onPressIn` is rendered.
  const cellIndexRef = useRef(0);

  function selectCell({ nativeEvent }: GestureResponderEvent): void {
    cellIndexRef.current = Math.floor(nativeEvent.locationY / cellHeight);
    setHighlightTop(cellIndexRef.current * cellHeight);
  }

  return (
    <Pressable
      testID="timeline-cells"
      aria-hidden
      tabIndex={-1}
      onPressIn={selectCell}
      onPressOut={() => setHighlightTop(null)}
      onPress={() => onPress(cellIndexRef.current * CELL_DURATION_MINUTES)}
      style={[
        styles.cells,
        { top: getGridY(0, minuteHeight), height: endMinute * minuteHeight, left: columnLeft, right: inset },
      ]}
    >
      {highlightTop !== null && (
        <View style={[styles.highlight, { top: highlightTop, height: cellHeight }]} />
      )}
    </Pressable>
  );
}

const useStyles = createUseStyles((colors) => ({
  cells: { position: 'absolute' },
  highlight: { borderRadius: radii.md, backgroundColor: colors.divider, pointerEvents: 'none' },
}));
