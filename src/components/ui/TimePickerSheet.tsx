import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalTime } from '@/contracts/records';
import { MINUTES_PER_DAY, toLocalTime, toMinuteOfDay } from '@/domain/dates/wallClock';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';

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
  const [time, setTime] = useState(value);
  const addMinutes = (minutes: number): void =>
    setTime(toLocalTime(toMinuteOfDay(time) + MINUTES_PER_DAY + minutes));
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Set time" onPress={() => onSelect(time)} />}
    >
      <View style={styles.preview}>
        <IconButton
          icon="remove"
          variant="tinted"
          accessibilityLabel="One minute earlier"
          onPress={() => addMinutes(-1)}
        />
        <Typography variant="display" aria-live="polite">
          {formatTime(time)}
        </Typography>
        <IconButton
          icon="add"
          variant="tinted"
          accessibilityLabel="One minute later"
          onPress={() => addMinutes(1)}
        />
      </View>
      <TimeGrid value={time} minuteStep={5} onChange={setTime} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
});
