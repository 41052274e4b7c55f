import { useState, type ReactElement } from 'react';

import { ListRow, TimePickerSheet } from '@/components/ui';
import type { LocalTime } from '@/contracts/records';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { useSettings } from '@/hooks/store/useSettings';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { updateSettings } from '@/repositories/settings';

import { ReminderSwitchRow } from './ReminderSwitchRow';

function getDayPart(time: LocalTime): 'morning' | 'afternoon' | 'evening' | 'night' {
  if (time < '04:00' || time >= '22:00') return 'night';
  if (time < '12:00') return 'morning';
  return time < '17:00' ? 'afternoon' : 'evening';
}

/** The plan reminder's switch and time, for a ListGroup. */
export function PlanReminderRows({ isBannerHidden }: { isBannerHidden?: boolean }): ReactElement {
  const context = useWriteContext();
  const { planReminderOn, planReminderTime } = useSettings();
  const formatTime = useFormatTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dayPart = getDayPart(planReminderTime);
  return (
    <ReminderSwitchRow
      icon={dayPart === 'evening' || dayPart === 'night' ? 'moon' : 'sunny'}
      title={`Remind me each ${dayPart} to plan tomorrow`}
      isBannerHidden={isBannerHidden}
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
