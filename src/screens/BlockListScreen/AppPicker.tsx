import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Button, EmptyState, SkeletonRows, SearchField, Typography } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { formatCount } from '@/domain/text/formatCount';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { useIsShortWindow } from '@/hooks/layout/useIsShortWindow';
import { DEVICE_QUERY_OPTIONS } from '@/hooks/device/useBlocking';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { blockRulesValue } from '@/repositories/blockList';
import { radii, spacing } from '@/theme';

import { AppList } from './AppList';

export function AppPicker(): ReactElement {
  const styles = useStyles();
  const isShort = useIsShortWindow();
  const { blocker } = useServices();
  const [rules] = useLocalValue(blockRulesValue);
  const [query, setQuery] = useState('');
  const appsQuery = useQuery({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ['blocker', 'installedApps'],
    queryFn: () => blocker.listInstalledApps(),
  });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.sheet}>
      <View style={styles.header}>
        <Typography variant="heading" role="heading" aria-live="polite">
          {rules.length === 0 ? 'What pulls you away?' : `${formatCount(rules.length, 'app')} chosen`}
        </Typography>
        {!appsQuery.isLoadingError && (
          <SearchField label="Search apps" value={query} onChangeText={setQuery} />
        )}
      </View>
      {appsQuery.isPending && (
        <View style={styles.skeleton}>
          <SkeletonRows isOnSurface rowCount={6} />
        </View>
      )}
      {appsQuery.isLoadingError && (
        <ScrollView contentContainerStyle={styles.error}>
          <EmptyState
            isCompact={isShort}
            icon="apps"
            title="Couldn’t list your apps"
            message="Your block list hasn’t changed."
          >
            <Button label="Try again" onPress={() => void appsQuery.refetch()} />
          </EmptyState>
        </ScrollView>
      )}
      {appsQuery.data && <AppList apps={appsQuery.data} query={query} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = createUseStyles((colors) => ({
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  header: { gap: spacing.md, padding: spacing.gutter, paddingBottom: spacing.sm },
  error: { paddingHorizontal: spacing.xs },
  skeleton: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
}));
