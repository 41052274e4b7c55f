import type { ReactElement } from 'react';

import { Icon, PressableArea, type IconName } from '@/components/ui';
import { useIs24HourClock } from '@/context/TimeContext';
import { formatRunProgress } from '@/domain/routines/routineLabels';
import { isRunComplete } from '@/domain/routines/routineRuns';
import type { RoutineEntry } from '@/domain/scheduling/scheduleEntries';
import { formatCount } from '@/domain/text/formatCount';
import { formatMinute, formatMinuteRange } from '@/domain/timeline/formatting';
import { MIN_TOUCH_SIZE } from '@/theme';

import { memoDeep } from '../memoDeep';
import { useIsRoutineDue } from '../useIsRoutineDue';
import { useTimelineMetrics } from '../useTimelineMetrics';
import { BoxContent } from './BoxContent';
import type { EntryBoxProps } from './boxProps';
import { ElapsedOverlay } from './ElapsedOverlay';
import { getItemAppearance } from './itemAppearance';
import { OverlapStripes } from './OverlapStripes';
import { PinnedControl, PinnedRow } from './PinnedRow';
import { useSurfaceStyle } from './useSurfaceStyle';

function getStateIcon({ run }: RoutineEntry, canStart: boolean): IconName {
  if (run) return isRunComplete(run) ? 'checkmark-circle' : 'contrast';
  return canStart ? 'play-circle-outline' : 'ellipsis-horizontal-circle-outline';
}

export const RoutineBox = memoDeep(function RoutineBox(props: EntryBoxProps<RoutineEntry>): ReactElement {
  const { entry, range, frame, stripes, hasNowLine, hasContent, isFolded, onPress } = props;
  const { id, title, routine, run } = entry;
  const { width, height } = frame;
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
  const hasStateIcon = height >= MIN_TOUCH_SIZE * scale;
  const appearance = getItemAppearance(entry);
  const { tone } = appearance;
  const surfaceStyle = useSurfaceStyle(tone, height, 'filled');
  return (
    <PressableArea
      accessibilityLabel={labelParts.filter(Boolean).join(', ')}
      accessibilityHint={isDue && !run ? 'Starts the routine' : 'Shows the details'}
      onPress={() => onPress(entry)}
      style={[frame, surfaceStyle]}
    >
      {hasContent && (
        <>
          {stripes.length > 0 && <OverlapStripes stripes={stripes} tone={tone} boxHeight={height} />}
          {hasNowLine && <ElapsedOverlay boxId={id} boxHeight={height} tone={tone} />}
          <PinnedRow boxId={id} boxHeight={height} hasNowLine={hasNowLine}>
            <BoxContent
              {...appearance}
              detail={`${isFolded ? 'Routine' : formatMinute(range.startMinute, is24HourClock)} · ${stepText}`}
              width={width}
              height={height}
              isChecked={isDone}
              hasNowLine={hasNowLine}
              hasTrailingControl={hasStateIcon}
            />
          </PinnedRow>
          {hasStateIcon && (
            <PinnedControl boxId={id} boxHeight={height} hasNowLine={hasNowLine}>
              <Icon name={getStateIcon(entry, isDue)} size={29} tone={tone} />
            </PinnedControl>
          )}
        </>
      )}
    </PressableArea>
  );
});
