import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BlockingInactiveBanner } from '@/components/blocker/BlockingInactiveBanner';
import { TimerHeaderText } from '@/components/timers/TimerHeader';
import { Banner, Icon, PressableArea } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { formatCount } from '@/domain/text/formatCount';
import { getBlockingIntervals } from '@/domain/timers/blockingIntervals';
import type { FocusTimer } from '@/domain/timers/timer';
import { useBlockerServiceStatus } from '@/hooks/device/useBlocking';
import { useIsPro } from '@/hooks/pro/useEntitlement';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { blockRulesValue } from '@/repositories/blockList';
import { MIN_TOUCH_SIZE, sceneColors, spacing } from '@/theme';

function getStatusLabel(appCount: number, isPaused: boolean): string {
  if (appCount === 0) return 'Choose apps to block';
  return isPaused ? 'Blocking paused' : `Blocking ${formatCount(appCount, 'app')}`;
}

/** What the blocker is doing, or `fallback` if it is not working for `timer`. */
export function BlockingStatus({
  timer,
  fallback,
}: {
  timer: FocusTimer;
  fallback: ReactElement;
}): ReactElement {
  const navigation = useNavigation();
  const { blocker } = useServices();
  const isPro = useIsPro();
  const serviceStatus = useBlockerServiceStatus();
  const [rules] = useLocalValue(blockRulesValue);

  if (!timer.blockEnabled || !blocker.isSupported || !isPro || serviceStatus !== 'running') return fallback;
  const label = getStatusLabel(rules.length, getBlockingIntervals(timer).length === 0);
  return (
    <PressableArea
      accessibilityLabel={label}
      onPress={() => navigation.navigate('BlockList')}
      style={styles.status}
    >
      <Icon name="shield-checkmark" size={16} color={sceneColors.text} />
      <TimerHeaderText>{label}</TimerHeaderText>
    </PressableArea>
  );
}

/** Why a session with `blockEnabled` blocks nothing. */
export function BlockingBanner(): ReactElement | null {
  const { blocker } = useServices();
  const isPro = useIsPro();
  const serviceStatus = useBlockerServiceStatus();

  if (!blocker.isSupported || serviceStatus === undefined) return null;
  if (!isPro) return <Banner icon="shield-outline" message="Blocking has stopped because Pro has ended" />;
  return serviceStatus === 'running' ? null : <BlockingInactiveBanner status={serviceStatus} />;
}

const styles = StyleSheet.create({
  status: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    minHeight: MIN_TOUCH_SIZE,
  },
});
