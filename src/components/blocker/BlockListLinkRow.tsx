import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ProLockChip } from '@/components/pro/ProLockChip';
import { ListRow } from '@/components/ui';
import { formatCount } from '@/domain/text/formatCount';
import { useIsBlockingEnabled } from '@/hooks/device/useBlocking';
import { useIsPro } from '@/hooks/pro/useEntitlement';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { blockRulesValue } from '@/repositories/blockList';

export function BlockListLinkRow(): ReactElement {
  const navigation = useNavigation();
  const isPro = useIsPro();
  const [rules] = useLocalValue(blockRulesValue);
  const isBlockingEnabled = useIsBlockingEnabled();
  const appSummary = isBlockingEnabled ? formatCount(rules.length, 'app') : 'Off';
  const summary = rules.length === 0 ? 'Choose apps' : appSummary;
  return (
    <ListRow
      icon="apps"
      title="Block list"
      value={isPro ? summary : undefined}
      trailing={isPro ? undefined : <ProLockChip />}
      onPress={() => navigation.navigate('BlockList')}
    />
  );
}
