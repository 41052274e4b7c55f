import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getRoutineIcon } from '@/components/routines/getRoutineIcon';
import { Button, ListRow, Sheet } from '@/components/ui';
import { useNow, useTimeZone } from '@/context/TimeContext';
import { formatDuration, formatLongDate } from '@/domain/dates/formatting';
import { getLocalDate } from '@/domain/dates/wallClock';
import { formatRunProgress, formatStepTotals } from '@/domain/routines/routineLabels';
import { isRunComplete } from '@/domain/routines/routineRuns';
import type { RoutineEntry } from '@/domain/scheduling/scheduleEntries';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';

import { useIsRoutineDue } from '../useIsRoutineDue';

interface RoutineSheetProps {
  entry: RoutineEntry;
  onRunAgain: () => void;
  onClose: () => void;
}

/** Shows a run, or an occurrence on another day. */
export function RoutineSheet({ entry, onRunAgain, onClose }: RoutineSheetProps): ReactElement {
  const { title, start, end, routine, run } = entry;
  const navigation = useNavigation();
  const now = useNow();
  const isDue = useIsRoutineDue(entry);
  const timeZone = useTimeZone();
  const formatTime = useFormatTime();

  function closeAndRun(action: () => void): void {
    onClose();
    action();
  }

  const footer = routine && (
    <>
      {isDue && (
        <Button label="Run again" icon="play" tone="routine" onPress={() => closeAndRun(onRunAgain)} />
      )}
      <Button
        label="Edit routine"
        variant="tinted"
        tone="routine"
        onPress={() => closeAndRun(() => navigation.navigate('RoutineEditor', { routineId: routine.id }))}
      />
    </>
  );

  return (
    <Sheet
      title={title}
      subtitle={`${formatLongDate(getLocalDate(start, timeZone))} · ${formatTime(start)}`}
      footer={footer}
      onClose={onClose}
    >
      {run && (
        <ListRow
          icon={isRunComplete(run) ? 'checkmark' : 'flag'}
          tone="routine"
          title={`${formatRunProgress(run)} done`}
          subtitle={`${isRunComplete(run) ? 'Finished' : 'Ended'} at ${formatTime(run.endedAt)}`}
        />
      )}
      {!run && routine && (
        <View>
          <ListRow
            icon={end < now ? 'remove' : getRoutineIcon(routine.startTime)}
            tone="routine"
            title={end < now ? 'Not run' : 'Coming up'}
            subtitle={formatStepTotals(routine.steps)}
          />
          {routine.steps.map((step) => (
            <ListRow key={step.id} title={step.title} value={formatDuration(step.minutes)} />
          ))}
        </View>
      )}
    </Sheet>
  );
}
