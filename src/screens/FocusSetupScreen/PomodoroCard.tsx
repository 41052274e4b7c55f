import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button, Card, Typography } from '@/components/ui';
import { useNow } from '@/context/TimeContext';
import type { Settings } from '@/contracts/records/settings';
import { listFocusPhases } from '@/domain/focus/focusTimer';
import { formatCount } from '@/domain/text/formatCount';
import { sumPhasesMs } from '@/domain/timers/countdown';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { radii, spacing } from '@/theme';

import { PlanFigure } from './PlanFigure';

export function PomodoroCard({ pomodoro }: { pomodoro: Settings['pomodoro'] }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const formatTime = useFormatTime();
  const now = useNow();
  const phases = listFocusPhases({ mode: 'pomodoro', pomodoro }, now);
  const rounds = `${formatCount(pomodoro.cycles, 'round')} of ${pomodoro.work} min`;
  return (
    <Card style={styles.card}>
      <PlanFigure
        value={`${pomodoro.cycles} × ${pomodoro.work}`}
        caption={pomodoro.cycles > 1 ? `${rounds}, with ${pomodoro.break} min breaks` : rounds}
      />
      <View style={styles.schedule}>
        <View aria-hidden style={styles.bar}>
          {phases.map(({ kind, durationMs }, index) => (
            <View
              key={index}
              style={[styles.phase, kind === 'break' && styles.breakPhase, { flex: durationMs }]}
            />
          ))}
        </View>
        <View style={styles.times}>
          <Typography variant="caption" tone="secondary">
            Now
          </Typography>
          <Typography variant="caption" tone="secondary">
            Until {formatTime(now + sumPhasesMs(phases))}
          </Typography>
        </View>
      </View>
      <Button
        label="Adjust in Settings"
        variant="text"
        size="small"
        onPress={() => navigation.navigate('Settings')}
      />
    </Card>
  );
}

const useStyles = createUseStyles((colors) => ({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  schedule: { gap: spacing.xs, paddingTop: spacing.sm },
  bar: { flexDirection: 'row', gap: 3 },
  phase: { height: 12, borderRadius: radii.pill, backgroundColor: colors.progress },
  breakPhase: { backgroundColor: colors.event.base },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
}));
