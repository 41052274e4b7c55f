import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { addDaysToDate } from '@/domain/dates/calendarDates';
import { describeUnplacedCount } from '@/domain/tasks/taskMessages';
import type { DayPrompt } from '@/domain/timeline/dayPrompt';

interface DayPromptRowProps {
  prompt: DayPrompt;
  date: LocalDate;
  unplacedCount: number;
  unfinishedCount: number;
  onShift: () => void;
  onShowTasks: () => void;
}

export function DayPromptRow({
  prompt,
  date,
  unplacedCount,
  unfinishedCount,
  onShift,
  onShowTasks,
}: DayPromptRowProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const planTomorrow = (): void =>
    navigation.navigate('Tabs', { screen: 'Plan', params: { date: addDaysToDate(today, 1) } });
  const banners: Record<DayPrompt, ComponentProps<typeof Banner>> = {
    shift: {
      icon: 'play-forward',
      tone: 'priority',
      message: 'Shift the rest of my day',
      action: { label: 'Preview', onPress: onShift },
    },
    unplaced: {
      icon: 'file-tray-outline',
      message: describeUnplacedCount(unplacedCount),
      action: { label: 'Place', onPress: onShowTasks },
    },
    unfinished: {
      icon: 'arrow-redo-outline',
      message: `${unfinishedCount} unfinished from earlier`,
      action: { label: 'Review', onPress: () => navigation.navigate('UnfinishedTasks', { date }) },
    },
    reflect: {
      icon: 'moon',
      tone: 'routine',
      message: date === today ? 'Look back on today' : 'Look back on this day',
      action: { label: 'Reflect', onPress: () => navigation.navigate('Retrospect', { date }) },
    },
    planTomorrow: {
      icon: 'checkmark-done',
      message: 'Today is wrapped up',
      action: { label: 'Plan tomorrow', onPress: planTomorrow },
    },
  };
  return <Banner {...banners[prompt]} />;
}
