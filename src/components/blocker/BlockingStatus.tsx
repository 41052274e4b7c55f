import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Chip } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { formatCount } from '@/domain/text/formatCount';
import { useIsBlockerServiceEnabled } from '@/hooks/useBlocking';
import { useIsPro } from '@/hooks/useEntitlement';
import { useLocalValue } from '@/hooks/useLocalValue';
import { blockRulesValue } from '@/repositories/blockList';

import { BlockingOffBanner } from './BlockingOffBanner';

/** What the blocker is doing, for a session with `blockEnabled`. */
export function BlockingStatus(): ReactElement | null {
  const navigation = useNavigation();
  const { blocker } = useServices();
  const isPro = useIsPro();
  const isServiceEnabled = useIsBlockerServiceEnabled();
  const [rules] = useLocalValue(blockRulesValue);

  if (!blocker.isSupported || isServiceEnabled === undefined) return null;
  if (!isPro) return <Banner icon="shield-outline" message="Blocking has stopped because Pro has ended" />;
  if (!isServiceEnabled) return <BlockingOffBanner />;
  return (
    <View style={styles.chip}>
      <Chip
        icon="shield-checkmark"
        label={rules.length === 0 ? 'Choose apps to block' : `Blocking ${formatCount(rules.length, 'app')}`}
        onPress={() => navigation.navigate('BlockList')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ chip: { alignItems: 'center' } });
