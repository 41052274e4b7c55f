import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import type { AccountManager, AccountState } from '@/account/AccountManager';
import type { Instant, LocalDate } from '@/contracts/records';
import { DEFAULT_SETTINGS } from '@/contracts/defaultSettings';
import { getPlanningDate } from '@/domain/dates/planningDate';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import type { WorkingHours } from '@/domain/dates/workingHours';
import { subscribeToForeground } from '@/hooks/device/useOnForeground';
import { getSettings } from '@/repositories/settings';
import type { Clock } from '@/services/clock/Clock';

import { useAccountManager } from './AccountContext';
import { createRequiredContext } from './createRequiredContext';
import { useScreenSnapshot } from './ScreenActivityContext';
import { useServices } from './ServicesContext';

interface TimeState {
  now: Instant;
  today: LocalDate;
  timeZone: string;
  is24HourClock: boolean;
}

const [TimeContext, useTimeStore] = createRequiredContext<StoreApi<TimeState>>('TimeContext');

function getWorkingHours(account: AccountState): WorkingHours {
  const settings = account.status === 'ready' ? getSettings(account.workspace.records) : DEFAULT_SETTINGS;
  return settings.workingHours;
}

function readTime(clock: Clock, workingHours: WorkingHours): TimeState {
  const now = clock.getNow();
  const timeZone = clock.getTimeZone();
  const today = getPlanningDate(now, workingHours, timeZone);
  return { now, today, timeZone, is24HourClock: clock.is24HourClock() };
}

/** Calls `listener` when the working hours change, also because the workspace was replaced. */
function subscribeToWorkingHours(accountStore: AccountManager['state'], listener: () => void): () => void {
  let workingHours = getWorkingHours(accountStore.getState());
  let unsubscribeFromRecords: (() => void) | undefined;
  function notifyIfChanged(): void {
    const previousWorkingHours = workingHours;
    workingHours = getWorkingHours(accountStore.getState());
    if (workingHours !== previousWorkingHours) listener();
  }
  function subscribeToRecords(account: AccountState): void {
    unsubscribeFromRecords?.();
    unsubscribeFromRecords =
      account.status === 'ready' ? account.workspace.records.subscribe(notifyIfChanged) : undefined;
    notifyIfChanged();
  }
  subscribeToRecords(accountStore.getState());
  const unsubscribeFromAccount = accountStore.subscribe(subscribeToRecords);
  return () => {
    unsubscribeFromAccount();
    unsubscribeFromRecords?.();
  };
}

/** Rereads the clock at the start of each minute, and on resume because timers stop in the background. */
export function TimeProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const accountStore = useAccountManager().state;
  const [store] = useState(() =>
    createStore(() => readTime(clock, getWorkingHours(accountStore.getState()))),
  );

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    function scheduleUpdate(): void {
      timeout = setTimeout(updateTime, MINUTE_MS - (clock.getNow() % MINUTE_MS));
    }
    function updateTime(): void {
      clearTimeout(timeout);
      store.setState(readTime(clock, getWorkingHours(accountStore.getState())));
      scheduleUpdate();
    }
    scheduleUpdate();
    const unsubscribeFromForeground = subscribeToForeground(updateTime);
    const unsubscribeFromWorkingHours = subscribeToWorkingHours(accountStore, updateTime);
    return () => {
      clearTimeout(timeout);
      unsubscribeFromForeground();
      unsubscribeFromWorkingHours();
    };
  }, [clock, accountStore, store]);

  return <TimeContext value={store}>{children}</TimeContext>;
}

/** Evaluates `select` once a minute, and re-renders only when its result changes. */
export function useNowValue<Value>(select: (now: Instant) => Value): Value {
  const store = useTimeStore();
  return useScreenSnapshot(store.subscribe, () => select(store.getState().now));
}

/** Re-renders once a minute. Event handlers read the clock instead. */
export function useNow(): Instant {
  return useNowValue((now) => now);
}

/** The current planning date, which is still yesterday's date during working hours that cross midnight. */
export function useToday(): LocalDate {
  return useStore(useTimeStore(), (time) => time.today);
}

export function useTimeZone(): string {
  return useStore(useTimeStore(), (time) => time.timeZone);
}

export function useIs24HourClock(): boolean {
  return useStore(useTimeStore(), (time) => time.is24HourClock);
}
