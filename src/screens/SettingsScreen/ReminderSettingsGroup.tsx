import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NotificationsOffBanner } from '@/components/reminders/NotificationsOffBanner';
import { PlanReminderRows } from '@/components/reminders/PlanReminderRows';
import { ReminderSwitchRow } from '@/components/reminders/ReminderSwitchRow';
import { ListGroup, ListRow } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useShowToast } from '@/context/ToastContext';
import { DEVICE_QUERY_OPTIONS } from '@/hooks/device/useBlocking';
import { useNotificationPermission } from '@/hooks/device/useNotificationPermission';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { useSettings } from '@/hooks/store/useSettings';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { updateSettings } from '@/repositories/settings';
import { spacing } from '@/theme';

import { TimeboxReminderRows } from './TimeboxReminderRows';

export function ReminderSettingsGroup(): ReactElement {
  const { notifier, reportError } = useServices();
  const showToast = useShowToast();
  const context = useWriteContext();
  const { dayStartReminderOn, deadlineReminderOn, workingHours } = useSettings();
  const { status } = useNotificationPermission();
  const formatTime = useFormatTime();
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
      {status === 'denied' && (
        <View style={styles.banner}>
          <NotificationsOffBanner />
        </View>
      )}
      <TimeboxReminderRows />
      <PlanReminderRows isBannerHidden />
      <ReminderSwitchRow
        icon="partly-sunny"
        title="Remind me if today has no plan"
        subtitle={`At ${formatTime(workingHours.start)}, when your day starts`}
        isBannerHidden
        isOn={dayStartReminderOn}
        onChange={(isOn) => updateSettings(context, { dayStartReminderOn: isOn })}
      />
      <ReminderSwitchRow
        icon="flag"
        title="Remind me of deadlines"
        subtitle={`At ${formatTime(workingHours.start)} on the day`}
        isBannerHidden
        isOn={deadlineReminderOn}
        onChange={(isOn) => updateSettings(context, { deadlineReminderOn: isOn })}
      />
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

const styles = StyleSheet.create({ banner: { paddingVertical: spacing.md } });
