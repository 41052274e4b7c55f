import { useState, type ReactElement } from 'react';

import { PressableArea } from '@/components/ui';
import { useIs24HourClock } from '@/context/TimeContext';
import type { EventEntry } from '@/domain/scheduling/scheduleEntries';
import { formatLengthOrEnd, formatMinute, formatMinuteRange } from '@/domain/timeline/formatting';
import type { MinuteRange } from '@/domain/timeline/timeAxis';

import { BoxContent } from './BoxContent';
import { BoxNowLine } from './BoxNowLine';
import { BoxSurface, type BoxOverlays } from './BoxSurface';
import { PinnedRow } from './PinnedRow';
import { EventSheet } from '../sheets/EventSheet';
import { getItemAppearance } from './itemAppearance';
import { memoDeep } from '../memoDeep';
import type { Frame } from '../slotFrame';

interface EventBoxProps {
  entry: EventEntry;
  range: MinuteRange;
  frame: Frame;
  overlays: BoxOverlays;
  isFolded: boolean;
}

export const EventBox = memoDeep(function EventBox({
  entry,
  range,
  frame,
  overlays,
  isFolded,
}: EventBoxProps): ReactElement {
  const { title, isBusy } = entry;
  const appearance = getItemAppearance(entry);
  const is24HourClock = useIs24HourClock();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const times = formatMinuteRange(range, is24HourClock);
  const timing = isFolded
    ? formatLengthOrEnd(range, is24HourClock)
    : formatMinute(range.startMinute, is24HourClock);
  return (
    <>
      <PressableArea
        accessibilityLabel={`${title}, ${times}, calendar event`}
        onPress={() => setIsSheetOpen(true)}
        style={frame}
      >
        <BoxSurface tone={appearance.tone} height={frame.height} variant="event" {...overlays} />
        {overlays.elapsedHeight !== null && (
          <BoxNowLine frame={frame} elapsedHeight={overlays.elapsedHeight} />
        )}
        <PinnedRow frame={frame}>
          <BoxContent
            {...appearance}
            detail={`${timing} · Calendar`}
            width={frame.width}
            height={frame.height}
            isBadgeTinted
            hasNowLine={overlays.elapsedHeight !== null}
          />
        </PinnedRow>
      </PressableArea>
      {isSheetOpen && (
        <EventSheet title={title} times={times} isBusy={isBusy} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
});
