import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ConfirmSheet, ListRow, Typography } from '@/components/ui';
import { useOpenAccessibilitySettings } from '@/hooks/device/useBlocking';

/** Google Play requires this disclosure, and the user's consent, before the service is switched on. */
export function DisclosureSheet({ onClose }: { onClose: () => void }): ReactElement {
  const openSettings = useOpenAccessibilitySettings();

  function acceptDisclosure(): void {
    onClose();
    openSettings();
  }

  return (
    <ConfirmSheet
      title="Allow app blocking?"
      message="Tidebox uses Android’s accessibility service to see which app is open during a focus session. If it’s on your block list, you get a reminder instead."
      confirmLabel="Agree and open settings"
      cancelLabel="No thanks"
      onConfirm={acceptDisclosure}
      onCancel={onClose}
    >
      <View>
        <ListRow
          icon="eye-off"
          title="Only the app’s name"
          subtitle="It can’t read your screen or what you type."
        />
        <ListRow
          icon="phone-portrait"
          title="Stays on this phone"
          subtitle="Tidebox sends nothing about your apps anywhere."
        />
        <ListRow icon="power" title="Your choice" subtitle="Switch it off in Settings at any time." />
      </View>
      <Typography variant="caption" tone="secondary">
        In Settings, choose “Tidebox app blocking”. If it’s greyed out, first allow restricted settings in
        Tidebox’s App info.
      </Typography>
    </ConfirmSheet>
  );
}
