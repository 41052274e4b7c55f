import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { Sharing } from './Sharing';

export function createDeviceSharing(): Sharing {
  return {
    async shareView(view, title) {
      // The receiving app can read the file after the sheet closes, so view-shot removes it when the app exits.
      const uri = await captureRef(view, { format: 'png', result: 'tmpfile' });
      await shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: title });
    },
  };
}
