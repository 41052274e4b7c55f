import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useIs24HourClock } from '@/context/TimeContext';
import { formatMinute } from '@/domain/timeline/formatting';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { spacing } from '@/theme';

import { useIsDragging } from './drag/DragContext';
import { TimeMarker } from './TimeMarker';
import { useTimelineMetrics } from './useTimelineMetrics';

export const NOW_LINE_HEIGHT = 2;

/** Drawn under the boxes, which mark the current time themselves. */
export function NowLine({ minute, top }: { minute: number; top: number }): ReactElement {
  const styles = useStyles();
  const { inset, columnLeft } = useTimelineMetrics();
  // The drop's own time takes over the gutter during a drag.
  const isDragging = useIsDragging();
  return (
    <View
      accessible
      accessibilityLabel={`Now, ${formatMinute(minute, useIs24HourClock())}`}
      style={[styles.anchor, { top }]}
    >
      <View style={[styles.line, { marginLeft: columnLeft - spacing.sm, marginRight: inset }]} />
      {!isDragging && <TimeMarker minute={minute} tone="danger" />}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  anchor: { position: 'absolute', left: 0, right: 0, height: NOW_LINE_HEIGHT, pointerEvents: 'none' },
  line: { top: -NOW_LINE_HEIGHT / 2, height: NOW_LINE_HEIGHT, backgroundColor: colors.danger.base },
}));
