import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PressableArea, Typography } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { useIs24HourClock } from '@/context/TimeContext';
import { formatMinute } from '@/domain/timeline/formatting';
import type { OverflowGroup } from '@/domain/timeline/overflow';
import { COMPACT_FONT_SCALE_LIMIT } from '@/theme';

import { memoDeep } from '../memoDeep';
import type { FlowFrame } from '../slotFrame';
import { TIMELINE_TEXT_PROPS } from '../timelineTextProps';
import type { TimelineItem } from '../useTimelineLayout';
import { getBoxRadius } from './useSurfaceStyle';

interface OverflowBoxProps {
  group: OverflowGroup<TimelineItem>;
  startMinute: number;
  frame: FlowFrame;
  onPress: (group: OverflowGroup<TimelineItem>) => void;
}

/** "+12", in place of the boxes that would be too narrow to read or tap. */
export const OverflowBox = memoDeep(function OverflowBox({
  group,
  startMinute,
  frame,
  onPress,
}: OverflowBoxProps): ReactElement {
  const backgroundColor = useColors().slate.tint;
  const itemCount = group.items.length;
  return (
    <PressableArea
      accessibilityLabel={`${itemCount} more from ${formatMinute(startMinute, useIs24HourClock())}`}
      onPress={() => onPress(group)}
      style={[frame, styles.box, { backgroundColor, borderRadius: getBoxRadius(frame.height) }]}
    >
      <Typography
        {...TIMELINE_TEXT_PROPS}
        variant="captionStrong"
        tone="slate"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {`+${itemCount}`}
      </Typography>
    </PressableArea>
  );
});

const styles = StyleSheet.create({ box: { alignItems: 'center', justifyContent: 'center' } });
