import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui';
import { PlanReminderRows } from '@/components/reminders/PlanReminderRows';

import { TimeboxReminderRows } from './TimeboxReminderRows';

export function ReminderSettingsGroup(): ReactElement {
  return (
    <ListGroup title="Reminders">
      <PlanReminderRows />
      <TimeboxReminderRows />
    </ListGroup>
  );
}
