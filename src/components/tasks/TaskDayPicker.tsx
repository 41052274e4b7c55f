import type { ReactElement } from 'react';

import { Chip, DatePickerSheet } from '@/components/ui';
import type { LocalDate } from '@/contracts/records';

interface TaskDayPickerProps {
  title: string;
  /** Null is Later. Undefined marks no choice. */
  value?: LocalDate | null;
  onSelect: (date: LocalDate | null) => void;
  onClose: () => void;
}

export function TaskDayPicker({ title, value, onSelect, onClose }: TaskDayPickerProps): ReactElement {
  return (
    <DatePickerSheet
      title={title}
      value={value ?? null}
      extraShortcut={<Chip label="Later" isSelected={value === null} onPress={() => onSelect(null)} />}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
