import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ConfirmSheet, ListRow } from '@/components/ui';
import { useOpenAccessibilitySettings } from '@/hooks/device/useBlocking';

/** An app cannot restart its own accessibility service. */
export function RestartServiceSheet({ onClose }: { onClose: () => void }): ReactElement {
  const openSettings = useOpenAccessibilitySettings();

  function confirmRestart(): void {
    onClose();
    openSettings();
  }

  return (
    <ConfirmSheet
      title="Restart app blocking"
      message="Your phone stopped it in the background, although its switch still says on."
      confirmLabel="Open settings"
      cancelLabel="Not now"
      onConfirm={confirmRestart}
      onCancel={onClose}
    >
      <View>
        <ListRow
          icon="refresh"
          title="Switch it off, then on"
          subtitle="It’s “Tidebox app blocking” in Accessibility settings."
        />
        <ListRow
          icon="battery-charging"
          title="If it keeps stopping"
          subtitle="In Tidebox’s App info, set Battery to Unrestricted."
        />
      </View>
    </ConfirmSheet>
  );
}
