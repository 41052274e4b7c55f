import type { ReactElement } from 'react';

import { PressableArea } from '@/components/ui';
import { useIs24HourClock } from '@/context/TimeContext';
import type { EventEntry } from '@/domain/scheduling/scheduleEntries';
import { formatLengthOrEnd, formatMinute, formatMinuteRange } from '@/domain/timeline/formatting';
import type { MinuteRange } from '@/domain/timeline/timeAxis';

import { BoxContent } from './BoxContent';
import { ElapsedOverlay } from './ElapsedOverlay';
import { BoxSurface, type BoxOverlays } from './BoxSurface';
import { PinnedRow } from './PinnedRow';
import { getItemAppearance } from './itemAppearance';
import { memoDeep } from '../memoDeep';
import type { FlowFrame } from '../slotFrame';

interface EventBoxProps {
  entry: EventEntry;
  range: MinuteRange;
  frame: FlowFrame;
  overlays: BoxOverlays;
  isFolded: boolean;
  onPress: (entry: EventEntry) => void;
}

export const EventBox = memoDeep(function EventBox({
  entry,
  range,
  frame,
  overlays,
  isFolded,
  onPress,
}: EventBoxProps): ReactElement {
  const { title } = entry;
  const appearance = getItemAppearance(entry);
  const is24HourClock = useIs24HourClock();
  const times = formatMinuteRange(range, is24HourClock);
  const timing = isFolded
    ? formatLengthOrEnd(range, is24HourClock)
    : formatMinute(range.startMinute, is24HourClock);
  return (
    <PressableArea
      accessibilityLabel={`${title}, ${times}, calendar event`}
      onPress={() => onPress(entry)}
      style={frame}
    >
      <BoxSurface tone={appearance.tone} height={frame.height} variant="event" stripes={overlays.stripes} />
      {overlays.isCurrent && <ElapsedOverlay boxId={entry.id} frame={frame} tone={appearance.tone} />}
      <PinnedRow boxId={entry.id} frame={frame}>
        <BoxContent
          {...appearance}
          detail={`${timing} · Calendar`}
          width={frame.width}
          height={frame.height}
          isBadgeTinted
          hasNowLine={overlays.isCurrent}
        />
      </PinnedRow>
    </PressableArea>
  );
});
