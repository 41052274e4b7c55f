import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, EmptyState, Screen, ScreenScrollView, ToastHost } from '@/components/ui';
import { useShareErrorLog } from '@/hooks/device/useShareErrorLog';
import { spacing } from '@/theme';

const EXPLANATIONS = {
  crashed: {
    title: 'Something went wrong',
    message: 'Tidebox hit a problem on this screen. Your plans are still on this phone.',
  },
  unexpectedError: {
    title: 'Tidebox couldn’t start',
    message:
      'Something went wrong in the app. Your plans are still on this phone. Try again, or look for an update.',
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
  const shareErrorLog = useShareErrorLog();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <EmptyState icon="help-buoy" {...EXPLANATIONS[reason]}>
          <Button label="Try again" icon="refresh" onPress={onRetry} />
          {reason !== 'newerFormat' && (
            <Button label="Share error log" variant="text" onPress={shareErrorLog} />
          )}
        </EmptyState>
      </ScreenScrollView>
      <ToastHost layer="screen" style={{ paddingBottom: bottom + spacing.sm }} />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
