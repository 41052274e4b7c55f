import { useState, type ReactElement } from 'react';

import { useStartRoutine } from '@/components/routines/useStartRoutine';
import { Icon, PressableArea, type IconName } from '@/components/ui';
import { useIs24HourClock, useNow, useToday } from '@/context/TimeContext';
import { formatRunProgress } from '@/domain/routines/routineLabels';
import { getRunDate, isOccurrenceNear } from '@/domain/routines/routineOccurrences';
import { isRunComplete } from '@/domain/routines/routineRuns';
import type { RoutineEntry } from '@/domain/scheduling/scheduleEntries';
import { formatCount } from '@/domain/text/formatCount';
import { formatMinute, formatMinuteRange } from '@/domain/timeline/formatting';
import type { MinuteRange } from '@/domain/timeline/timeAxis';
import { useSettings } from '@/hooks/store/useSettings';
import { MIN_TOUCH_SIZE } from '@/theme';

import { RoutineSheet } from '../sheets/RoutineSheet';
import { BoxContent } from './BoxContent';
import { PinnedControl, PinnedRow } from './PinnedRow';
import { BoxNowLine } from './BoxNowLine';
import { BoxSurface, type BoxOverlays } from './BoxSurface';
import { getItemAppearance } from './itemAppearance';
import { memoDeep } from '../memoDeep';
import type { Frame } from '../slotFrame';
import { useTimelineMetrics } from '../useTimelineMetrics';

interface RoutineBoxProps {
  entry: RoutineEntry;
  range: MinuteRange;
  frame: Frame;
  overlays: BoxOverlays;
  isFolded: boolean;
}

function getStateIcon({ run }: RoutineEntry, canStart: boolean): IconName {
  if (run) return isRunComplete(run) ? 'checkmark-circle' : 'contrast';
  return canStart ? 'play-circle-outline' : 'ellipsis-horizontal-circle-outline';
}

/** A tap starts a routine that is due today or within three hours, and shows any other in a sheet. */
export const RoutineBox = memoDeep(function RoutineBox({
  entry,
  range,
  frame,
  overlays,
  isFolded,
}: RoutineBoxProps): ReactElement {
  const { title, date, routine, run } = entry;
  const now = useNow();
  const today = useToday();
  const { workingHours } = useSettings();
  const is24HourClock = useIs24HourClock();
  const { scale } = useTimelineMetrics();
  const { startRoutine, confirmationSheet } = useStartRoutine();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const isDue =
    routine !== undefined &&
    (date === getRunDate(routine, today, workingHours) || isOccurrenceNear(entry, now));
  const startRun = isDue ? () => startRoutine(routine, date) : undefined;
  const startOnPress = run ? undefined : startRun;
  const isDone = isRunComplete(run);
  const stepText =
    run && !isDone
      ? formatRunProgress(run)
      : formatCount(run?.totalSteps ?? routine?.steps.length ?? 0, 'step');
  const labelParts = [
    title,
    formatMinuteRange(range, is24HourClock),
    'routine',
    run && (isDone ? 'done' : stepText),
  ];
  const hasStateIcon = frame.height >= MIN_TOUCH_SIZE * scale;
  const appearance = getItemAppearance(entry);
  return (
    <>
      <PressableArea
        accessibilityLabel={labelParts.filter(Boolean).join(', ')}
        accessibilityHint={startOnPress ? 'Starts the routine' : 'Shows the details'}
        onPress={startOnPress ?? (() => setIsSheetOpen(true))}
        style={frame}
      >
        <BoxSurface tone={appearance.tone} height={frame.height} {...overlays} />
        {overlays.elapsedHeight !== null && (
          <BoxNowLine frame={frame} elapsedHeight={overlays.elapsedHeight} />
        )}
        <PinnedRow frame={frame}>
          <BoxContent
            {...appearance}
            detail={`${isFolded ? 'Routine' : formatMinute(range.startMinute, is24HourClock)} · ${stepText}`}
            width={frame.width}
            height={frame.height}
            isChecked={isDone}
            hasNowLine={overlays.elapsedHeight !== null}
            hasTrailingControl={hasStateIcon}
          />
        </PinnedRow>
        {hasStateIcon && (
          <PinnedControl frame={frame}>
            <Icon name={getStateIcon(entry, isDue)} size={29} tone={appearance.tone} />
          </PinnedControl>
        )}
      </PressableArea>
      {isSheetOpen && (
        <RoutineSheet entry={entry} onRunAgain={startRun} onClose={() => setIsSheetOpen(false)} />
      )}
      {confirmationSheet}
    </>
  );
});
