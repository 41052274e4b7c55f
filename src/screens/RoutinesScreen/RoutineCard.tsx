import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getRoutineIcon } from '@/components/routines/getRoutineIcon';
import { Button, Card, Icon, IconBadge, PressableArea, Typography } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { Routine } from '@/contracts/records';
import { formatDays } from '@/domain/routines/routineDays';
import { formatLastRun, formatStepTotals, formatTodayRun } from '@/domain/routines/routineLabels';
import { getRunDate } from '@/domain/routines/routineOccurrences';
import { isRunComplete } from '@/domain/routines/routineRuns';
import { isTimerOfRoutine } from '@/domain/routines/routineTimer';
import { useSettings } from '@/hooks/store/useSettings';
import { useActiveTimer } from '@/hooks/timers/useActiveTimer';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { useDayRecords } from '@/hooks/store/useRecords';
import { findRoutineRun } from '@/repositories/routines';
import { spacing } from '@/theme';

import { StepPreview } from './StepPreview';

interface RoutineCardProps {
  routine: Routine;
  onStart: (routine: Routine) => void;
}

export function RoutineCard({ routine, onStart }: RoutineCardProps): ReactElement {
  const navigation = useNavigation();
  const formatTime = useFormatTime();
  const today = useToday();
  const activeTimer = useActiveTimer();
  const { workingHours } = useSettings();
  const run = useDayRecords([today], (records) => findRoutineRun(records, routine, today)) ?? undefined;
  const isDone = isRunComplete(run);
  const isRunning = isTimerOfRoutine(activeTimer, routine.id);
  const { name, steps, days, startTime } = routine;
  const schedule = startTime ? `${formatDays(days)} at ${formatTime(startTime)}` : formatDays(days);
  const lastRun = run
    ? formatTodayRun(run)
    : formatLastRun(routine.lastRunDate, getRunDate(routine, today, workingHours));
  const needsSteps = steps.length === 0 && !isRunning;
  const actionLabel = isRunning ? 'Continue' : 'Start';
  const openEditor = (): void => navigation.navigate('RoutineEditor', { routineId: routine.id });
  return (
    <Card style={styles.card}>
      <PressableArea
        accessibilityLabel={`Edit ${name}`}
        accessibilityHint={schedule}
        onPress={openEditor}
        style={styles.details}
      >
        <View style={styles.row}>
          <IconBadge
            name={isDone ? 'checkmark' : getRoutineIcon(startTime)}
            tone="routine"
            variant={isDone ? 'solid' : 'tinted'}
            size={44}
          />
          <View style={styles.text}>
            <Typography variant="heading" numberOfLines={2}>
              {name}
            </Typography>
            <Typography variant="caption" tone="secondary">
              {schedule}
            </Typography>
          </View>
          <Icon name="chevron-forward" size={18} tone="secondary" />
        </View>
        <StepPreview steps={steps} />
      </PressableArea>
      <View style={styles.row}>
        <View accessible style={styles.text}>
          <Typography variant="calloutStrong">{formatStepTotals(steps)}</Typography>
          <Typography variant="caption" tone={run || isRunning ? 'routine' : 'secondary'}>
            {isRunning ? 'In progress' : lastRun}
          </Typography>
        </View>
        {needsSteps ? (
          <Button
            label="Add steps"
            accessibilityLabel={`Add steps to ${name}`}
            icon="add"
            size="small"
            tone="routine"
            variant="tinted"
            onPress={openEditor}
          />
        ) : (
          <Button
            label={actionLabel}
            accessibilityLabel={`${actionLabel} ${name}`}
            icon="play"
            size="small"
            tone="routine"
            variant={isDone && !isRunning ? 'tinted' : 'solid'}
            onPress={() => onStart(routine)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  details: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
