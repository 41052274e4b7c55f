import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Chip } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { formatCount } from '@/domain/text/formatCount';
import { getBlockingIntervals } from '@/domain/timers/blockingIntervals';
import { useActiveTimer } from '@/hooks/timers/useActiveTimer';
import { useBlockerServiceStatus } from '@/hooks/device/useBlocking';
import { useIsPro } from '@/hooks/pro/useEntitlement';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { blockRulesValue } from '@/repositories/blockList';
import { BlockingInactiveBanner } from '@/components/blocker/BlockingInactiveBanner';

function getStatusLabel(appCount: number, isPaused: boolean): string {
  if (appCount === 0) return 'Choose apps to block';
  return isPaused ? 'Blocking paused' : `Blocking ${formatCount(appCount, 'app')}`;
}

/** What the blocker is doing, for a session with `blockEnabled`. */
export function BlockingStatus(): ReactElement | null {
  const navigation = useNavigation();
  const { blocker } = useServices();
  const isPro = useIsPro();
  const serviceStatus = useBlockerServiceStatus();
  const [rules] = useLocalValue(blockRulesValue);
  const isPaused = getBlockingIntervals(useActiveTimer()).length === 0;

  if (!blocker.isSupported || serviceStatus === undefined) return null;
  if (!isPro) return <Banner icon="shield-outline" message="Blocking has stopped because Pro has ended" />;
  if (serviceStatus !== 'running') return <BlockingInactiveBanner status={serviceStatus} />;
  return (
    <View style={styles.chip}>
      <Chip
        icon="shield-checkmark"
        label={getStatusLabel(rules.length, isPaused)}
        onPress={() => navigation.navigate('BlockList')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ chip: { alignItems: 'center' } });
