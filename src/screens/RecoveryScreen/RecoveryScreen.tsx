import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, Screen, ScreenScrollView } from '@/components/ui';

const EXPLANATIONS = {
  crashed: {
    title: 'Something went wrong',
    message: 'Tidebox hit a problem on this screen. Your plans are still on this phone.',
  },
  readFailed: {
    title: 'Couldn’t open your plans',
    message:
      'This phone’s storage didn’t respond. Nothing was changed. Free up some space if it’s full, then try again.',
  },
  newerFormat: {
    title: 'Update Tidebox',
    message: 'Your plans were saved by a newer version. Update the app to open them. Nothing was changed.',
  },
};

interface RecoveryScreenProps {
  reason: keyof typeof EXPLANATIONS;
  onRetry: () => void;
}

export function RecoveryScreen({ reason, onRetry }: RecoveryScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="help-buoy" {...EXPLANATIONS[reason]}>
          <Button label="Try again" icon="refresh" onPress={onRetry} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
