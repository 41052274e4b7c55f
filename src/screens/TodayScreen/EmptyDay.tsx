import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyRecordsState } from '@/components/sync/EmptyRecordsState';
import { AllDayEvents } from '@/components/timeline/AllDayEvents';
import { TimelinePanel } from '@/components/timeline/TimelinePanel';
import { usePanelColor } from '@/components/timeline/usePanelColor';
import { Button, TabBarFade } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { useTabBarInset } from '@/hooks/layout/useTabBarInset';
import { TOAST_CLEARANCE } from '@/theme';

import { useSyncRefreshControl } from './useSyncRefreshControl';

/** The drawing, the text and the button. */
const FULL_STATE_HEIGHT = 280;

interface EmptyDayProps {
  date: LocalDate;
  header: ReactNode;
  onPlan: () => void;
}

export function EmptyDay({ date, header, onPlan }: EmptyDayProps): ReactElement {
  const isPast = date < useToday();
  const tabBarInset = useTabBarInset();
  const panelColor = usePanelColor();
  const refreshControl = useSyncRefreshControl();
  const [isCompact, setIsCompact] = useState(false);
  return (
    <TimelinePanel>
      {header}
      <AllDayEvents date={date} />
      <ScrollView
        onLayout={({ nativeEvent }) =>
          setIsCompact(nativeEvent.layout.height - tabBarInset < FULL_STATE_HEIGHT)
        }
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom: tabBarInset + TOAST_CLEARANCE }]}
      >
        {isPast ? (
          <EmptyRecordsState
            isCompact={isCompact}
            drawing="moon"
            title="Nothing was planned"
            message="This day has no tasks or timeboxes."
          />
        ) : (
          <EmptyRecordsState
            isCompact={isCompact}
            drawing="sunrise"
            title="A clear day"
            message="Pick what matters and give it a time."
          >
            <Button label="Plan your day" onPress={onPlan} />
          </EmptyRecordsState>
        )}
      </ScrollView>
      <TabBarFade color={panelColor} />
    </TimelinePanel>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
