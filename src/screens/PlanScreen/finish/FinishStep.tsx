import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlanReminderRows } from '@/components/reminders/PlanReminderRows';
import { ReminderOffer } from '@/components/reminders/ReminderOffer';
import { TASK_LIST_PROPS } from '@/components/tasks/taskListProps';
import { Banner, Button, EmptyState, ListGroup, ToastStrip, Typography } from '@/components/ui';
import { useNow, useToday } from '@/context/TimeContext';
import { useShowToast } from '@/context/ToastContext';
import type { LocalDate } from '@/contracts/records';
import { formatDuration, formatLongDate, formatRelativeDate } from '@/domain/dates/formatting';
import { listTimeboxEntries, sumPlannedMinutes } from '@/domain/scheduling/scheduleEntries';
import { getPriorityTaskIds } from '@/domain/tasks/priorities';
import { NO_PROGRESS } from '@/domain/tasks/progress';
import { describeUnplacedCount } from '@/domain/tasks/taskMessages';
import { formatCount } from '@/domain/text/formatCount';
import { useIsShortForText } from '@/hooks/layout/useIsShortForText';
import { useDaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useDayRecords } from '@/hooks/store/useRecords';
import { useTabBarInset } from '@/hooks/layout/useTabBarInset';
import { getDayCounts } from '@/repositories/taskCounts';
import { listUnplacedTasks } from '@/repositories/timeboxes';
import { spacing, TOAST_CLEARANCE } from '@/theme';

import { AgendaRow } from './AgendaRow';
import { DayPicture } from './DayPicture';

export function FinishStep({ date, onNext }: { date: LocalDate; onNext: () => void }): ReactElement {
  const navigation = useNavigation();
  const isShortForText = useIsShortForText();
  const showToast = useShowToast();
  const today = useToday();
  const now = useNow();
  const tabBarInset = useTabBarInset();
  const tasks = useDayRecords([date], (records) => records.listByDate('task', date)) ?? [];
  const schedule = useDaySchedule(date);
  const { entries, axis } = schedule;
  const timeboxes = listTimeboxEntries(entries);
  const unplacedCount = useDayRecords([date], (records) => listUnplacedTasks(records, date, now).length) ?? 0;
  const priorityCount = getPriorityTaskIds(tasks).length;
  const { plannedCount, doneCount, droppedCount } =
    useDayRecords([date], (records) => getDayCounts(records, date)) ?? NO_PROGRESS;
  const isEmpty = plannedCount === 0 && timeboxes.length === 0;
  const plannedMinutes = sumPlannedMinutes(entries, axis);
  const taskTotal =
    doneCount > 0 ? `${doneCount} of ${plannedCount} done` : formatCount(plannedCount, 'task');
  const totals = [
    plannedCount > 0 && taskTotal,
    droppedCount > 0 && `${droppedCount} dropped`,
    priorityCount > 0 && `${priorityCount} starred`,
    plannedMinutes > 0 && `${formatDuration(plannedMinutes)} timeboxed`,
  ].filter((total) => total !== false);
  const todayLabel = doneCount > 0 ? 'Continue my day' : 'Start my day';
  const dayName = formatRelativeDate(date, today);

  function openStep(step: 'brainstorm' | 'timebox'): void {
    navigation.navigate('Tabs', {
      screen: 'Plan',
      params: { date, step },
    });
  }

  function finishPlanning(): void {
    onNext();
    if (date === today) return;
    const viewDay = (): void =>
      navigation.navigate('Tabs', { screen: 'Today', params: { date } }, { pop: true });
    showToast({ message: `${dayName} is planned.`, action: { label: 'View', onPress: viewDay } });
  }

  const header = (
    <View style={styles.header}>
      {isEmpty ? (
        <EmptyState
          drawing="palm"
          isCompact={isShortForText}
          title="Nothing planned yet"
          message="Add a few tasks, or finish and keep the day free."
        >
          <Button label="Add tasks" variant="tinted" onPress={() => openStep('brainstorm')} />
        </EmptyState>
      ) : (
        <>
          <View>
            <Typography variant="title" role="heading">{`${dayName} has a plan`}</Typography>
            <Typography variant="callout" tone="secondary">
              {formatLongDate(date)}
            </Typography>
          </View>
          <DayPicture schedule={schedule} totals={totals} />
        </>
      )}
      {unplacedCount > 0 && (
        <Banner
          icon="time"
          tone="accent"
          message={describeUnplacedCount(unplacedCount)}
          action={{ label: 'Place', onPress: () => openStep('timebox') }}
        />
      )}
      <ReminderOffer schedule={schedule} />
      <ListGroup>
        <PlanReminderRows />
      </ListGroup>
      {timeboxes.length > 0 && (
        <Typography variant="captionStrong" tone="secondary" role="heading" style={styles.agendaTitle}>
          Your timeboxes
        </Typography>
      )}
    </View>
  );
  return (
    <>
      <FlashList
        {...TASK_LIST_PROPS}
        data={timeboxes}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <AgendaRow timebox={item} isFirst={item === timeboxes[0]} isLast={item === timeboxes.at(-1)} />
        )}
        ListHeaderComponent={header}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      <ToastStrip />
      <View style={[styles.footer, { paddingBottom: tabBarInset }]}>
        <Button
          label={date === today ? todayLabel : 'Finish planning'}
          trailingIcon="arrow-forward"
          onPress={finishPlanning}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  agendaTitle: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: TOAST_CLEARANCE },
  footer: { paddingTop: spacing.md, paddingHorizontal: spacing.gutter },
});
