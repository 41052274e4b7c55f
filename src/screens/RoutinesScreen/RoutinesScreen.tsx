import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStartRoutine } from '@/components/routines/useStartRoutine';
import { EmptyRecordsState } from '@/components/sync/EmptyRecordsState';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { Button, IconButton, Screen, TabBarFade, TabHeader } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import { getWeekday } from '@/domain/dates/calendarDates';
import { getRunDate } from '@/domain/routines/routineOccurrences';
import { isRunComplete } from '@/domain/routines/routineRuns';
import { STARTER_ROUTINES } from '@/domain/routines/starterRoutines';
import { useTabBarInset } from '@/hooks/layout/useTabBarInset';
import { useDayRecords, useRecords } from '@/hooks/store/useRecords';
import { useSettings } from '@/hooks/store/useSettings';
import { findRoutineRun, listRoutines } from '@/repositories/routines';
import { spacing, TOAST_CLEARANCE } from '@/theme';

import { RoutineCard } from './RoutineCard';
import { StarterGroup } from './StarterGroup';

export function RoutinesScreen(): ReactElement {
  const navigation = useNavigation();
  const paddingBottom = useTabBarInset() + TOAST_CLEARANCE;
  const today = useToday();
  const routines = useRecords(listRoutines);
  const { startRoutine, confirmationSheet } = useStartRoutine();
  const { workingHours } = useSettings();
  const todayRoutines = routines.filter(
    (routine) =>
      routine.steps.length > 0 && routine.days.includes(getWeekday(getRunDate(routine, today, workingHours))),
  );
  const otherRoutines = routines.filter((routine) => !todayRoutines.includes(routine));
  const doneCount =
    useDayRecords(
      [today],
      (records) =>
        todayRoutines.filter((routine) => isRunComplete(findRoutineRun(records, routine, today))).length,
    ) ?? 0;
  const unusedStarters = STARTER_ROUTINES.filter((starter) =>
    routines.every(({ name }) => name !== starter.name),
  );
  const openNewRoutine = (): void => navigation.navigate('RoutineEditor');

  return (
    <Screen>
      <TabHeader
        title="Routines"
        subtitle={
          todayRoutines.length > 0 ? `${doneCount} of ${todayRoutines.length} today` : 'One step at a time'
        }
      >
        <IconButton icon="add" accessibilityLabel="New routine" onPress={openNewRoutine} />
      </TabHeader>
      <FlashList
        data={[...todayRoutines, ...otherRoutines]}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <RoutineCard routine={item} onStart={startRoutine} />
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <SyncBanner />
            {/* An empty sibling, so that the gap exists only while there is a banner. */}
            <View />
          </View>
        }
        ListEmptyComponent={
          <EmptyRecordsState
            drawing="steppingStones"
            title="Let a routine lead"
            message="List the steps once, and a timer walks you through."
          >
            <Button label="Create a routine" onPress={openNewRoutine} />
          </EmptyRecordsState>
        }
        ListFooterComponent={
          routines.length < STARTER_ROUTINES.length ? <StarterGroup starters={unusedStarters} /> : null
        }
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
      />
      <TabBarFade />
      {confirmationSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg }, item: { paddingBottom: spacing.lg } });
