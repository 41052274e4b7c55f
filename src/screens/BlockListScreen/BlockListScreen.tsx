import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen, StackHeader } from '@/components/ui';
import { useIsPro } from '@/hooks/pro/useEntitlement';
import { spacing } from '@/theme';

import { AppPicker } from './AppPicker';
import { LockedBlockList } from './LockedBlockList';
import { ServiceStatusBanner } from './ServiceStatusBanner';

export function BlockListScreen(): ReactElement {
  const isPro = useIsPro();
  return (
    <Screen>
      <StackHeader title="Block list" />
      {isPro ? (
        <>
          <View style={styles.status}>
            <ServiceStatusBanner />
          </View>
          <AppPicker />
        </>
      ) : (
        <LockedBlockList />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
