import { useState, type ReactElement } from 'react';

import { ListRow, TimePickerSheet } from '@/components/ui';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { useSettings } from '@/hooks/store/useSettings';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { updateSettings } from '@/repositories/settings';

import { ReminderSwitchRow } from './ReminderSwitchRow';

/** The plan reminder's switch and time, for a ListGroup. */
export function PlanReminderRows(): ReactElement {
  const context = useWriteContext();
  const { planReminderOn, planReminderTime } = useSettings();
  const formatTime = useFormatTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <ReminderSwitchRow
      icon="sunny"
      title="Remind me each morning to plan tomorrow"
      isOn={planReminderOn}
      onChange={(isOn) => updateSettings(context, { planReminderOn: isOn })}
    >
      <ListRow
        icon="time"
        title="Reminder time"
        subtitle="Skipped when tomorrow is planned"
        value={formatTime(planReminderTime)}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <TimePickerSheet
          title="Reminder time"
          value={planReminderTime}
          onSelect={(time) => {
            updateSettings(context, { planReminderTime: time });
            setIsPickerOpen(false);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ReminderSwitchRow>
  );
}
