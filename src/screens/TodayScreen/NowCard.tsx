import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { getTitleIcon } from '@/components/timeline/getTitleIcon';
import { useIsNarrowWindow } from '@/components/timeline/useTimelineMetrics';
import { ActiveTimerCard } from '@/components/timers/ActiveTimerCard';
import { TimerCardLayout } from '@/components/timers/TimerCardLayout';
import { IconBadge, IconButton } from '@/components/ui';
import { useNow } from '@/context/TimeContext';
import {
  listTimeboxEntries,
  type ScheduleEntry,
  type TimeboxEntry,
} from '@/domain/scheduling/scheduleEntries';
import { getCurrentOrNextTimebox } from '@/domain/timeboxes/currentTimebox';
import { useFormatTime } from '@/hooks/useFormatTime';

const BADGE_SIZE = 48;

/** The running timer, else the current or next timebox, else an offer to focus. */
export function NowCard({ entries }: { entries: readonly ScheduleEntry[] }): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const isNarrowWindow = useIsNarrowWindow();
  const formatTime = useFormatTime();
  const timeboxEntries = listTimeboxEntries(entries);
  const timebox = getCurrentOrNextTimebox(
    timeboxEntries.map((entry) => entry.timebox),
    now,
  );
  const entry = timeboxEntries.find(({ id }) => id === timebox?.id);
  const activeEntry = timeboxEntries.find(({ status }) => status === 'active');

  function formatNeighbour(shownEntry: TimeboxEntry | undefined): string | undefined {
    const neighbour = entries.find((other) => other !== shownEntry && other.isBusy && other.end > now);
    if (!neighbour) return undefined;
    if (neighbour.start <= now) return `Now: ${neighbour.title}, until ${formatTime(neighbour.end)}`;
    const isFirst =
      shownEntry !== undefined && shownEntry.status !== 'active' && neighbour.start < shownEntry.start;
    const followingWord = shownEntry && shownEntry.start > now ? 'Then' : 'Next';
    return `${isFirst ? 'First' : followingWord}: ${neighbour.title}, ${formatTime(neighbour.start)}`;
  }

  const openSetup = (): void => navigation.navigate('FocusSetup', entry && { timeboxId: entry.id });
  const tone = entry?.isPriority ? 'priority' : 'accent';
  const timeboxStatus =
    entry &&
    (entry.start <= now ? `Now, until ${formatTime(entry.end)}` : `Next at ${formatTime(entry.start)}`);
  const idleCard = (
    <TimerCardLayout
      leading={
        !isNarrowWindow && (
          <IconBadge
            name={entry ? getTitleIcon(entry.title) : 'timer-outline'}
            tone={tone}
            size={BADGE_SIZE}
          />
        )
      }
      status={timeboxStatus ?? 'No timebox ahead'}
      title={entry?.title ?? 'Start focus'}
      detail={formatNeighbour(entry)}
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
  return <ActiveTimerCard nextLabel={formatNeighbour(activeEntry)} fallback={idleCard} />;
}
