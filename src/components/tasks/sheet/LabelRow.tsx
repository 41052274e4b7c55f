import { useState, type ReactElement } from 'react';

import type { Task } from '@/contracts/records';

import { PropertyRow } from './PropertyRow';
import { TaskLabelSheet } from './TaskLabelSheet';

export function LabelRow({ task }: { task: Task }): ReactElement {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <PropertyRow
        icon="pricetag-outline"
        title="Label"
        value={task.label ?? 'None'}
        isUnset={!task.label}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && <TaskLabelSheet task={task} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
