import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { useIs24HourClock } from '@/context/TimeContext';
import { formatShortMinute } from '@/domain/timeline/formatting';
import { radii, spacing, type ToneName } from '@/theme';

import { TIMELINE_TEXT_PROPS } from './timelineTextProps';
import { useTimelineMetrics } from './useTimelineMetrics';

const MARKER_HEIGHT = 20;

/** A time in the gutter, centred on the top edge of a parent that spans the timeline's width. */
export function TimeMarker({ minute, tone }: { minute: number; tone: ToneName }): ReactElement {
  const { base, onBase } = useColors()[tone];
  const { scale, inset, columnLeft } = useTimelineMetrics();
  const height = MARKER_HEIGHT * scale;
  const left = inset - spacing.sm + 2;
  const width = columnLeft - left - spacing.sm;
  return (
    <View style={[styles.marker, { top: -height / 2, left, width, height, backgroundColor: base }]}>
      <Typography {...TIMELINE_TEXT_PROPS} variant="microStrong" color={onBase}>
        {formatShortMinute(minute, useIs24HourClock())}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { position: 'absolute', alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
