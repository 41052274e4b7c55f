import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useStartFocus } from '@/components/timers/useStartFocus';
import { useNow } from '@/context/TimeContext';
import type { Task } from '@/contracts/records';
import { formatDuration } from '@/domain/dates/formatting';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import type { TimeboxEntry } from '@/domain/scheduling/scheduleEntries';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';

import { CardLayout } from './CardLayout';

interface StartCardProps {
  /** Undefined for a task that has no timebox. */
  entry?: TimeboxEntry;
  task: Task | undefined;
  /** The last line, unless `task` has an open step. */
  nextLabel: string | undefined;
}

/** Play starts the timer at once, and the rest of the card opens the set-up. */
export function StartCard({ entry, task, nextLabel }: StartCardProps): ReactElement {
  const navigation = useNavigation();
  const now = useNow();
  const formatTime = useFormatTime();
  const { startFocus, confirmationSheet } = useStartFocus();
  const title = entry?.title ?? task?.title ?? '';
  const { icon, color } = getTaskAppearance(task ?? { title });
  const targetIds = entry ? { timeboxId: entry.id } : { taskId: task?.id };
  const nextStep = task?.steps?.find((step) => !step.isDone);

  function getStatus(): string {
    if (!entry) return task?.priority ? 'Top priority' : 'Up next';
    if (entry.start > now) return `Next at ${formatTime(entry.start)}`;
    return `Now · ${formatDuration(Math.ceil((entry.end - now) / MINUTE_MS))} left`;
  }

  return (
    <>
      <CardLayout
        tone={color}
        icon={icon}
        status={getStatus()}
        title={title}
        detail={nextStep ? `Next step: ${nextStep.title}` : nextLabel}
        onPress={() => navigation.navigate('FocusSetup', targetIds)}
        action={{ icon: 'play', label: `Start ${title}`, onPress: () => startFocus(targetIds) }}
      />
      {confirmationSheet}
    </>
  );
}
