import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalTime } from '@/contracts/records';
import { MINUTES_PER_DAY, toLocalTime, toMinuteOfDay } from '@/domain/dates/wallClock';
import { useIsShortWindow } from '@/hooks/layout/useIsShortWindow';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { spacing } from '@/theme';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { TimeGrid } from './TimeGrid';
import { Typography } from './Typography';

interface TimePickerSheetProps {
  title: string;
  value: LocalTime;
  /** The caller closes the sheet. */
  onSelect: (time: LocalTime) => void;
  onClose: () => void;
}

export function TimePickerSheet({ title, value, onSelect, onClose }: TimePickerSheetProps): ReactElement {
  const formatTime = useFormatTime();
  const isShortWindow = useIsShortWindow();
  const [time, setTime] = useState(value);
  const addMinutes = (minutes: number): void =>
    setTime(toLocalTime(toMinuteOfDay(time) + MINUTES_PER_DAY + minutes));

  const renderStepper = (center: ReactElement): ReactElement => (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        variant="tinted"
        accessibilityLabel="One minute earlier"
        onPress={() => addMinutes(-1)}
      />
      {center}
      <IconButton
        icon="add"
        variant="tinted"
        accessibilityLabel="One minute later"
        onPress={() => addMinutes(1)}
      />
    </View>
  );
  // A short window has no room for the preview above the grid, so the button shows the time.
  const footer = isShortWindow ? (
    renderStepper(
      <Button label={`Set ${formatTime(time)}`} style={styles.button} onPress={() => onSelect(time)} />,
    )
  ) : (
    <Button label="Set time" onPress={() => onSelect(time)} />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {!isShortWindow &&
        renderStepper(
          <Typography variant="display" aria-live="polite">
            {formatTime(time)}
          </Typography>,
        )}
      <TimeGrid value={time} minuteStep={5} onChange={setTime} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly', gap: spacing.sm },
  button: { flex: 1 },
});
