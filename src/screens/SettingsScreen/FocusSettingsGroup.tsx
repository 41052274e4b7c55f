import type { ReactElement } from 'react';

import { ListGroup, ListRow, Stepper } from '@/components/ui';
import { MAX_FOCUS_MINUTES, MIN_FOCUS_MINUTES } from '@/contracts/limits';
import { POMODORO_LIMITS } from '@/contracts/records/focusSession';
import { formatDuration } from '@/domain/dates/formatting';
import { useSettings } from '@/hooks/store/useSettings';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { updateSettings } from '@/repositories/settings';

const POMODORO_STEPPERS = [
  { name: 'work', label: 'Pomodoro focus', step: 5, formatValue: formatDuration },
  { name: 'break', label: 'Pomodoro break', step: 1, formatValue: formatDuration },
  { name: 'cycles', label: 'Pomodoro rounds', step: 1, formatValue: String },
] as const;

export function FocusSettingsGroup(): ReactElement {
  const context = useWriteContext();
  const { defaultFocusMin, pomodoro } = useSettings();
  return (
    <ListGroup title="Focus">
      <ListRow
        title="Session length"
        trailing={
          <Stepper
            label="Session length"
            value={defaultFocusMin}
            min={MIN_FOCUS_MINUTES}
            max={MAX_FOCUS_MINUTES}
            step={5}
            formatValue={formatDuration}
            onChange={(minutes) => updateSettings(context, { defaultFocusMin: minutes })}
          />
        }
      />
      {POMODORO_STEPPERS.map(({ name, ...stepperProps }) => (
        <ListRow
          key={name}
          title={stepperProps.label}
          trailing={
            <Stepper
              {...stepperProps}
              {...POMODORO_LIMITS[name]}
              value={pomodoro[name]}
              onChange={(value) => updateSettings(context, { pomodoro: { [name]: value } })}
            />
          }
        />
      ))}
    </ListGroup>
  );
}
