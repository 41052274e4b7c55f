import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SummaryHeading } from '@/components/timers/SummaryHeading';
import {
  Button,
  ListGroup,
  ListRow,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  StackHeader,
} from '@/components/ui';
import type { Instant } from '@/contracts/records';
import { getRunFields, isEveryStepDone } from '@/domain/routines/routineTimer';
import { formatCount } from '@/domain/text/formatCount';
import { listEndedPhases, sumIntervalsMs } from '@/domain/timers/countdown';
import { formatDurationMs } from '@/domain/timers/formatting';
import type { Phase, RoutineTimer } from '@/domain/timers/timer';

function StepResultRow({ phase, hasEnded }: { phase: Phase; hasEnded: boolean }): ReactElement {
  const { title, durationMs, isSkipped } = phase;
  if (!hasEnded) return <ListRow icon="remove" tone="slate" title={title} value="Not done" />;
  if (isSkipped)
    return <ListRow icon="play-skip-forward-outline" tone="slate" title={title} value="Skipped" />;
  return <ListRow icon="checkmark" tone="routine" title={title} value={formatDurationMs(durationMs)} />;
}

export function RunSummary({ timer, endedAt }: { timer: RoutineTimer; endedAt: Instant }): ReactElement {
  const navigation = useNavigation();
  const { completedSteps, totalSteps } = getRunFields(timer, endedAt);
  const endedStepCount = listEndedPhases(timer, endedAt).length;
  const isComplete = isEveryStepDone(timer);
  return (
    <Screen>
      <StackHeader title={isComplete ? 'Routine complete' : 'Routine ended'} backButton="close" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <SummaryHeading
          icon={isComplete ? 'checkmark' : 'flag'}
          tone="routine"
          title={`${completedSteps} of ${formatCount(totalSteps, 'step')} done`}
          message={`${timer.title} · ${formatDurationMs(sumIntervalsMs(timer.pastIntervals))}`}
        />
        <ListGroup>
          {timer.phases.map((phase, index) => (
            <StepResultRow key={index} phase={phase} hasEnded={index < endedStepCount} />
          ))}
        </ListGroup>
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Finish" tone="routine" onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
