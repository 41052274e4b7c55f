import { useState, type ReactElement } from 'react';

import { PressableArea } from '@/components/ui';
import { useIs24HourClock } from '@/context/TimeContext';
import type { EventEntry } from '@/domain/scheduling/scheduleEntries';
import { formatMinute, formatMinuteRange } from '@/domain/timeline/formatting';
import type { MinuteRange } from '@/domain/timeline/timeAxis';

import { BoxContent } from './BoxContent';
import { BoxSurface, type BoxOverlays } from './BoxSurface';
import { EventSheet } from '../sheets/EventSheet';
import type { Frame } from '../slotFrame';

interface EventBoxProps {
  entry: EventEntry;
  range: MinuteRange;
  frame: Frame;
  overlays: BoxOverlays;
}

export function EventBox({ entry: { title, isBusy }, range, frame, overlays }: EventBoxProps): ReactElement {
  const is24HourClock = useIs24HourClock();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const times = formatMinuteRange(range, is24HourClock);
  return (
    <>
      <PressableArea
        accessibilityLabel={`${title}, ${times}, calendar event`}
        onPress={() => setIsSheetOpen(true)}
        style={frame}
      >
        <BoxSurface tone="event" height={frame.height} {...overlays} />
        <BoxContent
          title={title}
          detail={`${formatMinute(range.startMinute, is24HourClock)} · Calendar`}
          icon="calendar"
          tone="event"
          width={frame.width}
          height={frame.height}
        />
      </PressableArea>
      {isSheetOpen && (
        <EventSheet title={title} times={times} isBusy={isBusy} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
