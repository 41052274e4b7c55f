import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { ReminderSwitchRow } from '@/components/reminders/ReminderSwitchRow';
import { ListGroup, ListRow, SwitchRow, TimePickerSheet } from '@/components/ui';
import type { RoutineForm } from '@/domain/routines/routineForm';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';

import { DayPicker } from './DayPicker';

const DEFAULT_START_TIME = '08:00';

export function ScheduleGroup({ control }: { control: Control<RoutineForm> }): ReactElement {
  const formatTime = useFormatTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field: days, fieldState: daysState } = useController({ control, name: 'days' });
  const { field: startTime } = useController({ control, name: 'startTime', rules: { deps: ['days'] } });
  const { field: isReminderOn } = useController({ control, name: 'isReminderOn' });
  return (
    <>
      <ListGroup title="Schedule">
        <DayPicker days={days.value} error={daysState.error?.message} onChange={days.onChange} />
        <SwitchRow
          icon="calendar-outline"
          tone="routine"
          title="Set a start time"
          subtitle="Puts it on your timeline"
          isOn={Boolean(startTime.value)}
          onChange={(isOn) => startTime.onChange(isOn ? DEFAULT_START_TIME : null)}
        />
        {startTime.value && (
          <ListRow
            icon="time-outline"
            tone="routine"
            title="Starts at"
            value={formatTime(startTime.value)}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        {startTime.value && (
          <ReminderSwitchRow
            icon="notifications-outline"
            tone="routine"
            title="Remind me to start"
            isOn={isReminderOn.value}
            onChange={isReminderOn.onChange}
          />
        )}
      </ListGroup>
      {isPickerOpen && (
        <TimePickerSheet
          title="Start time"
          value={startTime.value ?? DEFAULT_START_TIME}
          onSelect={(time) => {
            startTime.onChange(time);
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
