import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { Instant, LocalDate } from '@/contracts/records';
import { getLocalDate, MINUTE_MS } from '@/domain/dates/wallClock';
import { subscribeToForeground } from '@/hooks/device/useOnForeground';
import type { Clock } from '@/services/clock/Clock';

import { createRequiredContext } from './createRequiredContext';
import { useServices } from './ServicesContext';

interface TimeState {
  now: Instant;
  today: LocalDate;
  timeZone: string;
  is24HourClock: boolean;
}

const [TimeContext, useTimeStore] = createRequiredContext<StoreApi<TimeState>>('TimeContext');

function readTime(clock: Clock): TimeState {
  const now = clock.getNow();
  const timeZone = clock.getTimeZone();
  return { now, today: getLocalDate(now, timeZone), timeZone, is24HourClock: clock.is24HourClock() };
}

/** Rereads the clock at the start of each minute, and on resume because timers stop in the background. */
export function TimeProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const [store] = useState(() => createStore(() => readTime(clock)));

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    function scheduleUpdate(): void {
      timeout = setTimeout(updateTime, MINUTE_MS - (clock.getNow() % MINUTE_MS));
    }
    function updateTime(): void {
      clearTimeout(timeout);
      store.setState(readTime(clock));
      scheduleUpdate();
    }
    scheduleUpdate();
    const unsubscribe = subscribeToForeground(updateTime);
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [clock, store]);

  return <TimeContext value={store}>{children}</TimeContext>;
}

/** Changes once a minute. Event handlers read the clock instead. */
export function useNow(): Instant {
  return useStore(useTimeStore(), (time) => time.now);
}

export function useToday(): LocalDate {
  return useStore(useTimeStore(), (time) => time.today);
}

export function useTimeZone(): string {
  return useStore(useTimeStore(), (time) => time.timeZone);
}

export function useIs24HourClock(): boolean {
  return useStore(useTimeStore(), (time) => time.is24HourClock);
}
