import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider, SwitchRow, type IconName } from '@/components/ui';
import { useNotificationPermission } from '@/hooks/device/useNotificationPermission';
import { spacing, type ToneName } from '@/theme';

import { NotificationsOffBanner } from './NotificationsOffBanner';

interface ReminderSwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: ToneName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** For a screen that shows one NotificationsOffBanner for several rows. */
  isBannerHidden?: boolean;
  /** The reminder's options, shown while it is on. */
  children?: ReactNode;
}

/**
 * Turns on only with the notification permission. Without it the switch shows off, but a stored `isOn` is
 * left alone, because it also applies to the account's other devices.
 */
export function ReminderSwitchRow({
  isOn,
  onChange,
  isBannerHidden = false,
  children,
  ...rowProps
}: ReminderSwitchRowProps): ReactElement {
  const { status, requestPermission } = useNotificationPermission();
  const [wasRefused, setWasRefused] = useState(false);
  const isPermissionMissing = status === 'denied' || status === 'undetermined';
  const isActive = isOn && !isPermissionMissing;

  async function turnOnReminder(): Promise<void> {
    const isGranted = await requestPermission();
    setWasRefused(!isGranted);
    if (isGranted) onChange(true);
  }

  return (
    <View>
      <SwitchRow
        {...rowProps}
        isOn={isActive}
        onChange={(shouldTurnOn) => (shouldTurnOn ? void turnOnReminder() : onChange(false))}
      />
      {!isBannerHidden && isPermissionMissing && (wasRefused || (isOn && status === 'denied')) && (
        <View style={styles.banner}>
          <NotificationsOffBanner />
        </View>
      )}
      {isActive && children && (
        <>
          <Divider />
          {children}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ banner: { paddingBottom: spacing.md } });
