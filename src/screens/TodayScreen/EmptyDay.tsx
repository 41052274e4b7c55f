import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyRecordsState } from '@/components/sync/EmptyRecordsState';
import { AllDayEvents } from '@/components/timeline/AllDayEvents';
import { TimelinePanel } from '@/components/timeline/TimelinePanel';
import { Button } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { useTabBarInset } from '@/hooks/layout/useTabBarInset';

import { useSyncRefreshControl } from './useSyncRefreshControl';

export function EmptyDay({ date, onPlan }: { date: LocalDate; onPlan: () => void }): ReactElement {
  const isPast = date < useToday();
  const paddingBottom = useTabBarInset();
  const refreshControl = useSyncRefreshControl();
  return (
    <TimelinePanel>
      <AllDayEvents date={date} />
      <ScrollView refreshControl={refreshControl} contentContainerStyle={[styles.content, { paddingBottom }]}>
        {isPast ? (
          <EmptyRecordsState
            icon="moon"
            title="Nothing was planned"
            message="This day has no tasks or timeboxes."
          />
        ) : (
          <EmptyRecordsState icon="sunny" title="A clear day" message="Pick what matters and give it a time.">
            <Button label="Plan your day" onPress={onPlan} />
          </EmptyRecordsState>
        )}
      </ScrollView>
    </TimelinePanel>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
