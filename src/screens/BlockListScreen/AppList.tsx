import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Divider, EmptyState, Typography } from '@/components/ui';
import {
  hasBlockRule,
  listBlockListItems,
  toggleBlockRule,
  type InstalledApp,
} from '@/domain/blocking/blockList';
import { foldText } from '@/domain/text/foldText';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { blockRulesValue } from '@/repositories/blockList';
import { spacing } from '@/theme';

import { AppRow } from './AppRow';

const INITIAL_ROW_COUNT = 14;

interface AppListProps {
  apps: readonly InstalledApp[];
  query: string;
}

export function AppList({ apps, query }: AppListProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const [rules, setRules] = useLocalValue(blockRulesValue);
  // The order comes from the rules at mount, so that a row does not move when it is tapped.
  const [initialRules] = useState(rules);
  const items = useMemo(() => listBlockListItems(apps, initialRules), [apps, initialRules]);
  const matchingItems = useMemo(() => {
    const foldedQuery = foldText(query.trim());
    return items.filter(({ label }) => foldText(label).includes(foldedQuery));
  }, [items, query]);

  return (
    <FlatList
      data={matchingItems}
      extraData={rules}
      keyExtractor={({ packageName }) => packageName}
      renderItem={({ item }) => (
        <AppRow
          app={item}
          isBlocked={hasBlockRule(rules, item.packageName)}
          onToggle={() => setRules(toggleBlockRule(rules, item))}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={
        <EmptyState
          drawing="buoy"
          title="No apps found"
          message={items.length === 0 ? 'Apps that you install appear here.' : 'Try a different name.'}
        />
      }
      ListFooterComponent={
        <Typography variant="caption" tone="secondary" isCentered style={styles.footer}>
          Calls, Settings, your keyboard and your home screen are never blocked.
        </Typography>
      }
      initialNumToRender={INITIAL_ROW_COUNT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: bottom }}
    />
  );
}

const styles = StyleSheet.create({ footer: { padding: spacing.gutter } });
