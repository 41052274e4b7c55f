import type { ReactElement } from 'react';

import { Icon, PressableArea, type IconName } from '@/components/ui';
import { useIs24HourClock } from '@/context/TimeContext';
import { formatRunProgress } from '@/domain/routines/routineLabels';
import { isRunComplete } from '@/domain/routines/routineRuns';
import type { RoutineEntry } from '@/domain/scheduling/scheduleEntries';
import { formatCount } from '@/domain/text/formatCount';
import { formatMinute, formatMinuteRange } from '@/domain/timeline/formatting';
import type { MinuteRange } from '@/domain/timeline/timeAxis';
import { MIN_TOUCH_SIZE } from '@/theme';

import { BoxContent } from './BoxContent';
import { PinnedControl, PinnedRow } from './PinnedRow';
import { ElapsedOverlay } from './ElapsedOverlay';
import { BoxSurface, type BoxOverlays } from './BoxSurface';
import { getItemAppearance } from './itemAppearance';
import { memoDeep } from '../memoDeep';
import type { FlowFrame } from '../slotFrame';
import { useIsRoutineDue } from '../useIsRoutineDue';
import { useTimelineMetrics } from '../useTimelineMetrics';

interface RoutineBoxProps {
  entry: RoutineEntry;
  range: MinuteRange;
  frame: FlowFrame;
  overlays: BoxOverlays;
  isFolded: boolean;
  onPress: (entry: RoutineEntry) => void;
}

function getStateIcon({ run }: RoutineEntry, canStart: boolean): IconName {
  if (run) return isRunComplete(run) ? 'checkmark-circle' : 'contrast';
  return canStart ? 'play-circle-outline' : 'ellipsis-horizontal-circle-outline';
}

export const RoutineBox = memoDeep(function RoutineBox({
  entry,
  range,
  frame,
  overlays,
  isFolded,
  onPress,
}: RoutineBoxProps): ReactElement {
  const { title, routine, run } = entry;
  const isDue = useIsRoutineDue(entry);
  const is24HourClock = useIs24HourClock();
  const { scale } = useTimelineMetrics();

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
    <PressableArea
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      accessibilityHint={isDue && !run ? 'Starts the routine' : 'Shows the details'}
      onPress={() => onPress(entry)}
      style={frame}
    >
      <BoxSurface tone={appearance.tone} height={frame.height} stripes={overlays.stripes} />
      {overlays.isCurrent && <ElapsedOverlay boxId={entry.id} frame={frame} tone={appearance.tone} />}
      <PinnedRow boxId={entry.id} frame={frame}>
        <BoxContent
          {...appearance}
          detail={`${isFolded ? 'Routine' : formatMinute(range.startMinute, is24HourClock)} · ${stepText}`}
          width={frame.width}
          height={frame.height}
          isChecked={isDone}
          hasNowLine={overlays.isCurrent}
          hasTrailingControl={hasStateIcon}
        />
      </PinnedRow>
      {hasStateIcon && (
        <PinnedControl boxId={entry.id} frame={frame}>
          <Icon name={getStateIcon(entry, isDue)} size={29} tone={appearance.tone} />
        </PinnedControl>
      )}
    </PressableArea>
  );
});
