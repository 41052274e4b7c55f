import type { ReactNode } from 'react';

import { useNow } from '@/context/TimeContext';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { useRemoteSession } from '@/hooks/timers/useRemoteSession';
import { timerValue } from '@/repositories/timers';

import { EndedTimerCard } from './EndedTimerCard';
import { RemoteSessionCard } from './RemoteSessionCard';
import { RunningTimerCard } from './RunningTimerCard';

const SUMMARY_CARD_TIMEOUT_MS = 180 * MINUTE_MS;

interface ActiveTimerCardProps {
  /** The third line during a focus session, such as "Next: Team check-in, 11:00". */
  nextLabel?: string;
  /** Rendered when there is no timer to show. */
  fallback?: ReactNode;
}

/** Shows this device's timer, else its unread summary, else a session that another device is running. */
export function ActiveTimerCard({ nextLabel, fallback }: ActiveTimerCardProps): ReactNode {
  const [timer] = useLocalValue(timerValue);
  const remoteSession = useRemoteSession();
  const now = useNow();
  if (timer) {
    if (timer.endedAt === null) return <RunningTimerCard timer={timer} nextLabel={nextLabel} />;
    const isRecent = now - timer.endedAt < SUMMARY_CARD_TIMEOUT_MS;
    if (isRecent && !timer.isSummaryDismissed) return <EndedTimerCard timer={timer} />;
  }
  return remoteSession ? <RemoteSessionCard session={remoteSession} /> : fallback;
}
