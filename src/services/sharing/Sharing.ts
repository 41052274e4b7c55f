import type { View } from 'react-native';

export interface Sharing {
  /**
   * Captures `view` as a PNG and opens the share sheet. It also resolves when the user cancels, because
   * neither system reports a cancellation through expo-sharing.
   */
  shareView(view: View, title: string): Promise<void>;
}
