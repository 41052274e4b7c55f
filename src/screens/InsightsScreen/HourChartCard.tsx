import type { ReactElement } from 'react';

import { useIs24HourClock } from '@/context/TimeContext';
import { formatLocalTime } from '@/domain/dates/formatting';
import { toLocalTime } from '@/domain/dates/wallClock';
import { listChartHours } from '@/domain/statistics/chartValues';
import { formatAxisHour } from '@/domain/statistics/formatting';

import { ChartCard } from './ChartCard';

export function HourChartCard({
  focusMinutesByHour,
}: {
  focusMinutesByHour: readonly number[];
}): ReactElement {
  const is24HourClock = useIs24HourClock();
  const hours = listChartHours(focusMinutesByHour);
  const labelStep = hours.length > 18 ? 6 : 3;
  const bars = hours.map((hour) => ({
    name: formatLocalTime(toLocalTime(hour * 60), is24HourClock),
    axisLabel: hour % labelStep === 0 ? formatAxisHour(hour, is24HourClock) : undefined,
    minutes: focusMinutesByHour[hour] ?? 0,
  }));
  return <ChartCard title="Focus by hour" unit="hour" bars={bars} />;
}
