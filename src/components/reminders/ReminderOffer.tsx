import type { ReactElement } from 'react';
import { z } from 'zod';

import { OfferBanner } from '@/components/ui';
import { useNowValue } from '@/context/TimeContext';
import { listTimeboxEntries } from '@/domain/scheduling/scheduleEntries';
import { useNotificationPermission } from '@/hooks/device/useNotificationPermission';
import type { DaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useDeviceValue } from '@/hooks/store/useLocalValue';
import { useSettings } from '@/hooks/store/useSettings';
import type { LocalValue } from '@/storage/values/LocalValueStore';

const isDismissedValue: LocalValue<boolean> = {
  key: 'isReminderOfferDismissed',
  schema: z.boolean(),
  defaultValue: false,
};

/** Gives the reason for the notification permission while `schedule` has a timebox ahead, until it is answered. */
export function ReminderOffer({ schedule }: { schedule: DaySchedule }): ReactElement | null {
  const timeboxes = listTimeboxEntries(schedule.entries);
  const hasTimeboxAhead = useNowValue((now) =>
    timeboxes.some(({ status, start }) => status === 'planned' && start > now),
  );
  const { timeboxReminderOn } = useSettings();
  const { status, requestPermission } = useNotificationPermission();
  const [isDismissed, setIsDismissed] = useDeviceValue(isDismissedValue);
  if (!timeboxReminderOn || status !== 'undetermined' || isDismissed || !hasTimeboxAhead) return null;
  return (
    <OfferBanner
      icon="notifications-outline"
      message="Get timebox reminders"
      action={{ label: 'Allow', onPress: () => void requestPermission() }}
      dismissLabel="Dismiss reminder suggestion"
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
