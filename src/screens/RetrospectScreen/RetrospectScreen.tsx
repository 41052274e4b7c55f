import { useState, type ReactElement } from 'react';

import { Banner, IconButton, Screen, ScreenScrollView, SkeletonRows, StackHeader } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import { getDefaultReflectionDate } from '@/domain/planning/reflectionDate';
import { useAreDaysLoaded, useDayRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import type { RootScreenProps } from '@/navigation/routes';
import { getDayCounts } from '@/repositories/taskCounts';
import { isDayClosed } from '@/repositories/reflections';
import type { DayReader } from '@/storage/records/RecordStore';

import { DayOutcome } from './DayOutcome';
import { ReflectionForm } from './ReflectionForm';

function isDayOpen(records: DayReader, date: LocalDate): boolean {
  return !isDayClosed(records, date) && getDayCounts(records, date).plannedCount > 0;
}

export function RetrospectScreen({ navigation, route }: RootScreenProps<'Retrospect'>): ReactElement {
  const { records, clock } = useWriteContext();
  const today = useToday();
  const yesterday = addDaysToDate(today, -1);
  // Chosen once, so that midnight does not change the day under an open form.
  const [defaultDate] = useState(() =>
    getDefaultReflectionDate({
      today,
      now: clock.getNow(),
      timeZone: clock.getTimeZone(),
      isYesterdayOpen: isDayOpen(records, yesterday),
    }),
  );
  const date = route.params?.date ?? defaultDate;
  const isDayLoaded = useAreDaysLoaded([date]);
  const isYesterdayOpen = useDayRecords([yesterday], (reader) => isDayOpen(reader, yesterday));

  const header = (
    <>
      {date === today && isYesterdayOpen && (
        <Banner
          icon="moon"
          tone="routine"
          message="Yesterday is still open"
          action={{ label: 'Open', onPress: () => navigation.setParams({ date: yesterday }) }}
        />
      )}
      {date === yesterday && (
        <Banner
          icon="moon"
          tone="routine"
          message="You’re looking back on yesterday"
          action={{ label: 'Go to today', onPress: () => navigation.setParams({ date: today }) }}
        />
      )}
      <DayOutcome date={date} />
    </>
  );

  return (
    <Screen>
      <StackHeader title="Retrospect">
        <IconButton
          icon="book-outline"
          accessibilityLabel="Earlier reflections"
          onPress={() => navigation.navigate('Reflections', undefined, { pop: true })}
        />
      </StackHeader>
      {isDayLoaded ? (
        <ReflectionForm key={date} date={date} header={header} />
      ) : (
        <ScreenScrollView>
          <SkeletonRows rowHeight={112} />
        </ScreenScrollView>
      )}
    </Screen>
  );
}
