import type { ReactElement } from 'react';

import { PressableArea } from '@/components/ui';
import { useIs24HourClock } from '@/context/TimeContext';
import type { EventEntry } from '@/domain/scheduling/scheduleEntries';
import { formatLengthOrEnd, formatMinute, formatMinuteRange } from '@/domain/timeline/formatting';

import { memoDeep } from '../memoDeep';
import { BoxContent } from './BoxContent';
import { BoxOutline } from './BoxOutline';
import type { EntryBoxProps } from './boxProps';
import { ElapsedOverlay } from './ElapsedOverlay';
import { getItemAppearance } from './itemAppearance';
import { OverlapStripes } from './OverlapStripes';
import { PinnedRow } from './PinnedRow';
import { useSurfaceStyle } from './useSurfaceStyle';

export const EventBox = memoDeep(function EventBox(props: EntryBoxProps<EventEntry>): ReactElement {
  const { entry, range, frame, stripes, hasNowLine, hasContent, isFolded, onPress } = props;
  const { id, title } = entry;
  const { width, height } = frame;
  const appearance = getItemAppearance(entry);
  const { tone } = appearance;
  const surfaceStyle = useSurfaceStyle(tone, height, 'outlined');
  const is24HourClock = useIs24HourClock();
  const times = formatMinuteRange(range, is24HourClock);
  const timing = isFolded
    ? formatLengthOrEnd(range, is24HourClock)
    : formatMinute(range.startMinute, is24HourClock);
  return (
    <PressableArea
      accessibilityLabel={`${title}, ${times}, calendar event`}
      onPress={() => onPress(entry)}
      style={[frame, surfaceStyle]}
    >
      {hasContent && (
        <>
          {stripes.length > 0 && <OverlapStripes stripes={stripes} tone={tone} boxHeight={height} />}
          <BoxOutline tone={tone} height={height} variant="event" />
          {hasNowLine && <ElapsedOverlay boxId={id} boxHeight={height} tone={tone} />}
          <PinnedRow boxId={id} boxHeight={height} hasNowLine={hasNowLine}>
            <BoxContent
              {...appearance}
              detail={`${timing} · Calendar`}
              width={width}
              height={height}
              isBadgeTinted
              hasNowLine={hasNowLine}
            />
          </PinnedRow>
        </>
      )}
    </PressableArea>
  );
});
