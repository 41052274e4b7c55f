import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyRecordsState } from '@/components/sync/EmptyRecordsState';
import { Button, Screen, SkeletonRows, StackHeader } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import { useHistoryRecords } from '@/hooks/store/useRecords';
import type { RootScreenProps } from '@/navigation/routes';
import { listClosedDayPlans } from '@/repositories/reflections';
import { spacing } from '@/theme';

import { ReflectionCard } from './ReflectionCard';

export function ReflectionsScreen({ navigation }: RootScreenProps<'Reflections'>): ReactElement {
  const today = useToday();
  const { bottom } = useSafeAreaInsets();
  const plans = useHistoryRecords(listClosedDayPlans);
  const sortedPlans = useMemo(
    () => [...(plans ?? [])].sort((first, second) => (first.date < second.date ? 1 : -1)),
    [plans],
  );
  const emptyState = (
    <EmptyRecordsState
      drawing="logbook"
      title="No reflections yet"
      message="Take two minutes at the end of a day, and it will be kept here."
    >
      <Button
        label="Open Retrospect"
        onPress={() => navigation.navigate('Retrospect', { date: today }, { pop: true })}
      />
    </EmptyRecordsState>
  );
  return (
    <Screen>
      <StackHeader title="Reflections" />
      <FlashList
        data={sortedPlans}
        keyExtractor={(plan) => plan.id}
        renderItem={({ item }) => (
          <ReflectionCard plan={item} onPress={() => navigation.push('Retrospect', { date: item.date })} />
        )}
        ListEmptyComponent={plans ? emptyState : <SkeletonRows rowHeight={112} />}
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: bottom + spacing.gutter }}
      />
    </Screen>
  );
}
