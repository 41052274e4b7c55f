import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { PlanReminderRows } from '@/components/reminders/PlanReminderRows';
import { ListGroup, ListRow } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import { DEVICE_QUERY_OPTIONS } from '@/hooks/device/useBlocking';

import { TimeboxReminderRows } from './TimeboxReminderRows';

export function ReminderSettingsGroup(): ReactElement {
  const { notifier, reportError } = useServices();
  const showToast = useShowToast();
  const { data: hasExactAlarmSetting } = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ['notifier', 'hasExactAlarmSetting'],
    queryFn: () => notifier.hasExactAlarmSetting(),
  });

  function openExactAlarmSettings(): void {
    notifier.openExactAlarmSettings().catch((error: unknown) => {
      reportError(error, 'openExactAlarmSettings');
      showToast({ message: 'Open your phone’s Settings and search for “Alarms & reminders”.' });
    });
  }

  return (
    <ListGroup title="Reminders">
      <PlanReminderRows />
      <TimeboxReminderRows />
      {hasExactAlarmSetting && (
        <ListRow
          icon="alarm"
          title="Alerts arriving late?"
          subtitle="Allow Tidebox under “Alarms & reminders”."
          onPress={openExactAlarmSettings}
        />
      )}
    </ListGroup>
  );
}
