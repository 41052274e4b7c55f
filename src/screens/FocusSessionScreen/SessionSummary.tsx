import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SummaryHeading } from '@/components/timers/SummaryHeading';
import {
  Banner,
  Button,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  StackHeader,
  StatTiles,
} from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import { useShowUndoToast } from '@/context/ToastContext';
import type { FocusSession } from '@/contracts/records';
import { formatDuration } from '@/domain/dates/formatting';
import { formatCount } from '@/domain/text/formatCount';
import { isCompleted, sumIntervalsMs, sumPhasesMs } from '@/domain/timers/countdown';
import { formatDurationMs, getTimerTitle } from '@/domain/timers/formatting';
import type { FocusTimer } from '@/domain/timers/timer';
import { useFocusMinutes } from '@/hooks/schedule/useFocusMinutes';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { useRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { completeSessionWork, hasOpenWork } from '@/repositories/focusCompletion';

export function SessionSummary({
  timer,
  session,
}: {
  timer: FocusTimer;
  session: FocusSession;
}): ReactElement {
  const navigation = useNavigation();
  const context = useWriteContext();
  const showUndoToast = useShowUndoToast();
  const formatTime = useFormatTime();
  const today = useToday();
  const todayMinutes = useFocusMinutes(today);
  const canMarkDone = useRecords((records) => hasOpenWork(records, session));
  const elapsedMs = sumIntervalsMs(timer.pastIntervals);
  const fraction = elapsedMs / sumPhasesMs(timer.phases);

  function returnToToday(): void {
    navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
  }

  function markWorkDone(): void {
    showUndoToast(`Completed “${getTimerTitle(timer)}”`, completeSessionWork(context, session));
    returnToToday();
  }

  return (
    <Screen>
      <StackHeader title={isCompleted(timer) ? 'Session complete' : 'Session ended'} backButton="close" />
      <ScreenScrollView contentContainerStyle={styles.content}>
        {timer.mode === 'sleep' ? (
          <SummaryHeading
            icon="moon"
            phaseKind="sleep"
            fraction={fraction}
            title={`${formatDurationMs(elapsedMs)} of rest`}
            message="Sleep stays out of your focus totals."
          />
        ) : (
          <>
            <SummaryHeading
              icon={isCompleted(timer) ? 'checkmark' : 'flag'}
              phaseKind="focus"
              fraction={fraction}
              title={`${formatDuration(session.actualMin)} focused`}
              message={timer.title ?? (isCompleted(timer) ? 'You saw it through.' : 'Every minute counts.')}
            />
            <StatTiles
              stats={[
                { value: formatTime(session.startedAt), label: 'Started' },
                { value: formatDuration(session.plannedMin), label: 'Planned' },
                { value: formatDuration(todayMinutes), label: 'Today' },
              ]}
            />
          </>
        )}
        {session.blockedAttempts > 0 && (
          <Banner
            icon="shield-checkmark"
            tone="accent"
            message={`${formatCount(session.blockedAttempts, 'distraction')} blocked`}
          />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        {canMarkDone ? (
          <>
            <Button
              label={session.taskId ? 'Mark task done' : 'Mark done'}
              icon="checkmark"
              onPress={markWorkDone}
            />
            <Button label="Continue later" variant="text" onPress={returnToToday} />
          </>
        ) : (
          <Button label="Back to Today" onPress={returnToToday} />
        )}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
