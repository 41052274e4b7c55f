import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';

import { EmptyRecordsState } from '@/components/sync/EmptyRecordsState';
import { Button, Card, ListGroup, ListRow } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useIs24HourClock, useNow, useTimeZone, useToday } from '@/context/TimeContext';
import { createInsightRequest } from '@/domain/insights/insightRequests';
import { getComparedRanges, getPeriod, type Period } from '@/domain/insights/periods';
import { formatCount } from '@/domain/text/formatCount';
import { useIsShortWindow } from '@/hooks/layout/useIsShortWindow';

import { DayChartCard } from './DayChartCard';
import { EstimateCard } from './EstimateCard';
import { HourChartCard } from './HourChartCard';
import { InsightCard } from './InsightCard';
import { TotalTiles } from './TotalTiles';
import { useStatistics } from './useStatistics';

export function PeriodDetails({ unit, start }: Period): ReactElement | null {
  const navigation = useNavigation();
  const isShortWindow = useIsShortWindow();
  const { blocker } = useServices();
  const today = useToday();
  const timeZone = useTimeZone();
  const is24HourClock = useIs24HourClock();
  const { range, previousRange } = useMemo(
    () => getComparedRanges({ unit, start }, today, timeZone),
    [unit, start, today, timeZone],
  );
  const statistics = useStatistics(range, useNow());
  // Excludes the running minutes, which would request a new insight every minute.
  const recordedStatistics = useStatistics(range);
  const previousStatistics = useStatistics(previousRange);
  if (statistics === null || recordedStatistics === null || previousStatistics === null) return null;

  const hasSessions = statistics.sessionCount > 0;
  const isCurrent = start === getPeriod(unit, today).start;
  const isPartialWeek = unit === 'week' && range.days.length < 7;

  return (
    <>
      {recordedStatistics.sessionCount > 0 && (
        <InsightCard
          request={createInsightRequest(
            { unit, start },
            recordedStatistics,
            previousStatistics,
            is24HourClock,
          )}
        />
      )}
      {!hasSessions && (
        <Card>
          <EmptyRecordsState
            isCompact={isShortWindow}
            drawing="gauge"
            title="Not enough data"
            message={
              isCurrent
                ? 'One focus session is all it takes to start.'
                : `There was no focus session that ${unit}.`
            }
          >
            {isCurrent && (
              <Button label="Start focus" icon="play" onPress={() => navigation.navigate('FocusSetup')} />
            )}
          </EmptyRecordsState>
        </Card>
      )}
      {(hasSessions || statistics.plannedCount + statistics.droppedCount > 0) && (
        <TotalTiles
          statistics={statistics}
          comparison={{
            statistics: previousStatistics,
            name: isPartialWeek ? 'the same days last week' : `the ${unit} before`,
          }}
        />
      )}
      {hasSessions && <HourChartCard focusMinutesByHour={statistics.focusMinutesByHour} />}
      {hasSessions && unit === 'week' && (
        <DayChartCard weekStart={start} focusMinutesByDay={statistics.focusMinutesByDay} />
      )}
      {hasSessions && <EstimateCard statistics={statistics} />}
      {(statistics.blockedAttempts > 0 || (hasSessions && blocker.isSupported)) && (
        <ListGroup>
          <ListRow
            icon="shield-checkmark"
            title={formatCount(statistics.blockedAttempts, 'blocked attempt')}
            subtitle="Times Tidebox kept a distracting app shut"
          />
        </ListGroup>
      )}
    </>
  );
}
