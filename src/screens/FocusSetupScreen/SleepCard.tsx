import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, Button, Card, TimePickerSheet, Typography } from '@/components/ui';
import { useNow } from '@/context/TimeContext';
import type { Instant, LocalTime } from '@/contracts/records';
import { formatDuration } from '@/domain/dates/formatting';
import { getDurationMinutes } from '@/domain/dates/intervals';
import { MAX_SLEEP_HOURS } from '@/domain/focus/wakeTime';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { spacing } from '@/theme';

import { PlanFigure } from './PlanFigure';

interface SleepCardProps {
  wakeTime: LocalTime;
  /** Null when `wakeTime` is too far away. */
  wakeAt: Instant | null;
  onChange: (wakeTime: LocalTime) => void;
}

export function SleepCard({ wakeTime, wakeAt, onChange }: SleepCardProps): ReactElement {
  const formatTime = useFormatTime();
  const now = useNow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Card style={styles.card}>
      <PlanFigure
        value={formatTime(wakeTime)}
        caption={
          wakeAt === null
            ? 'Wake time'
            : `Wake time, in ${formatDuration(getDurationMinutes({ start: now, end: wakeAt }))}`
        }
      />
      {wakeAt === null && (
        <Banner
          icon="alert-circle"
          tone="danger"
          message={`Choose a time within the next ${MAX_SLEEP_HOURS} hours.`}
        />
      )}
      <Button
        label="Change wake time"
        icon="moon"
        variant="tinted"
        tone="routine"
        onPress={() => setIsPickerOpen(true)}
      />
      <Typography variant="caption" tone="secondary" isCentered>
        It ends silently, so it isn’t an alarm, and it stays out of your focus totals.
      </Typography>
      {isPickerOpen && (
        <TimePickerSheet
          title="Wake time"
          value={wakeTime}
          onSelect={(time) => {
            onChange(time);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg } });
