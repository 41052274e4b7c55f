import { useState, type ReactElement } from 'react';

import { Divider, ListRow, TimePickerSheet } from '@/components/ui';
import { isCrossingMidnight } from '@/domain/dates/workingHours';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { useSettings } from '@/hooks/store/useSettings';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { updateSettings } from '@/repositories/settings';

const BOUND_TITLES = { start: 'Day starts', end: 'Day ends' };

export function WorkingHoursRows(): ReactElement {
  const context = useWriteContext();
  const { workingHours } = useSettings();
  const formatTime = useFormatTime();
  const [editedBound, setEditedBound] = useState<'start' | 'end' | null>(null);
  return (
    <>
      <ListRow
        icon="sunny"
        tone="priority"
        title={BOUND_TITLES.start}
        value={formatTime(workingHours.start)}
        onPress={() => setEditedBound('start')}
      />
      <Divider />
      <ListRow
        icon="moon"
        tone="routine"
        title={BOUND_TITLES.end}
        subtitle={isCrossingMidnight(workingHours) ? 'The next day' : undefined}
        value={formatTime(workingHours.end)}
        onPress={() => setEditedBound('end')}
      />
      {editedBound && (
        <TimePickerSheet
          title={BOUND_TITLES[editedBound]}
          value={workingHours[editedBound]}
          onSelect={(time) => {
            updateSettings(context, { workingHours: { [editedBound]: time } });
            setEditedBound(null);
          }}
          onClose={() => setEditedBound(null)}
        />
      )}
    </>
  );
}
