import { useState, type ReactElement } from 'react';

import { CalendarErrorBanner } from '@/components/timeline/CalendarErrorBanner';
import { useOverlapGuard } from '@/components/timeline/sheets/useOverlapGuard';
import { Button, NumberGrid, Sheet, type CellMark } from '@/components/ui';
import { useIs24HourClock, useNow, useToday } from '@/context/TimeContext';
import type { LocalTime, Task, Timebox } from '@/contracts/records';
import { getDurationMinutes, type Interval } from '@/domain/dates/intervals';
import { toLocalTime, toMinuteOfDay } from '@/domain/dates/wallClock';
import { listOverlaps } from '@/domain/scheduling/busyIntervals';
import { getTimeboxInterval } from '@/domain/timeline/timeAxis';
import { formatListName } from '@/domain/tasks/taskMessages';
import { useDaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { getTaskInterval } from '@/repositories/taskTime';

import { FreeSlotChips } from './FreeSlotChips';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

interface TaskTimeSheetProps {
  task: Task;
  timebox: Timebox | undefined;
  time: LocalTime | null;
  /** Null removes the time. The caller closes the sheet. */
  onSelect: (time: LocalTime | null) => void;
  onClose: () => void;
}

function formatHour(hour: number, is24HourClock: boolean): string {
  return is24HourClock ? String(hour).padStart(2, '0') : `${hour % 12 || 12}${hour < 12 ? 'a' : 'p'}`;
}

/** A free slot takes one tap, and any other time two: the minute saves. A task in Later has no slots or marks. */
export function TaskTimeSheet({ task, timebox, time, onSelect, onClose }: TaskTimeSheetProps): ReactElement {
  const { date, title } = task;
  const context = useWriteContext();
  const now = useNow();
  const today = useToday();
  const is24HourClock = useIs24HourClock();
  const schedule = useDaySchedule(date ?? today);
  const busyIntervals = schedule.busyIntervals.filter(({ id }) => id !== timebox?.id);
  const { requestPlacement, overlapSheet } = useOverlapGuard(busyIntervals);
  const currentHour = time === null ? undefined : Math.floor(toMinuteOfDay(time) / 60);
  const [hour, setHour] = useState(currentHour);

  function getInterval(minuteOfDay: number): Interval {
    return getTaskInterval(context, task, schedule.axis.date, toLocalTime(minuteOfDay));
  }

  function getMark(interval: Interval, isPast: boolean): CellMark | undefined {
    if (date === null) return undefined;
    if (isPast) return 'past';
    return listOverlaps(interval, busyIntervals).length > 0 ? 'busy' : undefined;
  }

  function getHourMark(value: number): CellMark | undefined {
    const interval = getTimeboxInterval(getInterval(value * 60).start, 60);
    return getMark(interval, interval.end <= now);
  }

  function getMinuteMark(minuteOfDay: number): CellMark | undefined {
    const interval = getInterval(minuteOfDay);
    return getMark(interval, interval.start < now);
  }

  function selectMinute(minuteOfDay: number): void {
    const save = (): void => onSelect(toLocalTime(minuteOfDay));
    if (date === null) save();
    else requestPlacement({ title, interval: getInterval(minuteOfDay), movedTimebox: timebox, save });
  }

  return (
    <Sheet
      title="Time"
      subtitle={
        date === null ? 'Kept until the task has a day' : `${formatListName(date, today)} · a dot means busy`
      }
      onClose={onClose}
      footer={
        time !== null && (
          <Button label="Remove time" variant="text" size="small" onPress={() => onSelect(null)} />
        )
      }
    >
      {date !== null && schedule.calendarStatus === 'failed' && <CalendarErrorBanner />}
      {date !== null && (
        <FreeSlotChips
          schedule={schedule}
          durationMinutes={getDurationMinutes(getInterval(0))}
          onSelect={onSelect}
        />
      )}
      <NumberGrid
        title="Hour"
        numbers={HOURS}
        selectedNumber={hour}
        formatNumber={(value) => formatHour(value, is24HourClock)}
        getMark={getHourMark}
        onSelect={setHour}
      />
      <NumberGrid
        title="Minute"
        numbers={MINUTES}
        selectedNumber={time !== null && hour === currentHour ? toMinuteOfDay(time) % 60 : undefined}
        formatNumber={(minute) => `:${String(minute).padStart(2, '0')}`}
        isDisabled={hour === undefined}
        getMark={(minute) => (hour === undefined ? undefined : getMinuteMark(hour * 60 + minute))}
        onSelect={(minute) => hour !== undefined && selectMinute(hour * 60 + minute)}
      />
      {overlapSheet}
    </Sheet>
  );
}
