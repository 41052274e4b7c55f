import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { TimerCardLayout } from '@/components/timers/TimerCardLayout';
import { IconBadge, IconButton } from '@/components/ui';
import { useNow } from '@/context/TimeContext';
import { listTimeboxEntries, type ScheduleEntry } from '@/domain/scheduling/scheduleEntries';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import { getCurrentOrNextTimebox } from '@/domain/timeboxes/currentTimebox';
import { getNextEntryLabel } from '@/domain/timeline/nextEntryLabel';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { useIsFirstSyncPending } from '@/hooks/store/useSyncStatus';

import { ActiveTimerCard } from './ActiveTimerCard';

const BADGE_SIZE = 48;

/** The running timer, else the current or next timebox, else an offer to focus. */
export function NowCard({ entries }: { entries: readonly ScheduleEntry[] }): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const isNarrowWindow = useIsNarrowWindow();
  const formatTime = useFormatTime();
  const emptyStatus = useIsFirstSyncPending() ? 'No timebox here yet' : 'No timebox ahead';
  const timeboxEntries = listTimeboxEntries(entries);
  const timebox = getCurrentOrNextTimebox(
    timeboxEntries.filter(({ status }) => status !== 'done').map((entry) => entry.timebox),
    now,
  );
  const entry = timeboxEntries.find(({ id }) => id === timebox?.id);
  const activeEntry = timeboxEntries.find(({ status }) => status === 'active');

  const openSetup = (): void => navigation.navigate('FocusSetup', entry && { timeboxId: entry.id });
  const appearance = entry && getTaskAppearance(entry.task ?? entry);
  const tone = appearance?.color ?? 'accent';
  const timeboxTimeText =
    entry &&
    (entry.start <= now ? `Now, until ${formatTime(entry.end)}` : `Next at ${formatTime(entry.start)}`);
  const idleCard = (
    <TimerCardLayout
      leading={
        !isNarrowWindow && (
          <IconBadge name={appearance?.icon ?? 'timer-outline'} tone={tone} size={BADGE_SIZE} />
        )
      }
      status={timeboxTimeText ?? emptyStatus}
      title={entry?.title ?? 'Start focus'}
      detail={getNextEntryLabel(entries, entry, now, formatTime)}
      tone={tone}
      onPress={openSetup}
    >
      <IconButton
        icon="play"
        variant="solid"
        accessibilityLabel={entry ? `Start ${entry.title}` : 'Start focus'}
        onPress={openSetup}
      />
    </TimerCardLayout>
  );
  return (
    <ActiveTimerCard
      nextLabel={getNextEntryLabel(entries, activeEntry, now, formatTime)}
      fallback={idleCard}
    />
  );
}
