import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskSheet } from '@/components/tasks/TaskSheet';
import { ProposalBar } from '@/components/timeline/ProposalBar';
import type { ProposedTimebox } from '@/components/timeline/boxes/ProposalBox';
import { CalendarErrorBanner } from '@/components/timeline/CalendarErrorBanner';
import { Timeline } from '@/components/timeline/Timeline';
import { useUnplacedTasks } from '@/components/timeline/useUnplacedTasks';
import type { LocalDate } from '@/contracts/records';
import { listTimeboxEntries } from '@/domain/scheduling/scheduleEntries';
import { getPriorityTaskIds } from '@/domain/tasks/priorities';
import { formatCount } from '@/domain/text/formatCount';
import { useIsShortForText } from '@/hooks/layout/useIsShortForText';
import { useDaySchedule } from '@/hooks/schedule/useDaySchedule';
import { useDayRecords } from '@/hooks/store/useRecords';
import { spacing } from '@/theme';

import { useAiArrange, type ArrangeProposal } from './useAiArrange';
import { ArrangeButton } from './ArrangeButton';
import { CalendarPrompt } from './CalendarPrompt';
import { LengthChoiceButton, LengthChoiceList } from './LengthChoiceList';
import { TaskTray } from './TaskTray';
import { TimeboxSheet } from './TimeboxSheet';

/** Planning looks ahead, so the current time opens near the top. */
const NOW_VIEW_FRACTION = 0.1;

function getProposalTitle({ placements, unplacedCount }: ArrangeProposal): string {
  if (placements.length > 0) return `${formatCount(placements.length, 'task')} arranged`;
  // Sync can place or complete every task while the proposal is shown.
  return unplacedCount > 0 ? 'No room found' : 'Nothing left to arrange';
}

function listProposalNotes(proposal: ArrangeProposal): string[] {
  const { placements, unplacedCount, passedAppointmentCount, modelFailure, hasCalendarError } = proposal;
  const notes: string[] = [];
  if (modelFailure === 'unreachable') notes.push('Arranged offline');
  if (modelFailure === 'dailyLimit') notes.push('Daily AI limit reached, so this is in order of priority');
  if (hasCalendarError) notes.push('Your calendar couldn’t be read, so check for clashes');
  if (unplacedCount > 0) notes.push(`${formatCount(unplacedCount, 'task')} did not fit`);
  if (unplacedCount > 0 && placements.length === 0)
    notes.push('Shorten a task, or extend your working hours in Settings');
  if (passedAppointmentCount > 0)
    notes.push(`${formatCount(passedAppointmentCount, 'passed appointment')} left out`);
  return notes;
}

export function TimeboxStep({ date, onNext }: { date: LocalDate; onNext: () => void }): ReactElement {
  const schedule = useDaySchedule(date);
  const unplacedTasks = useUnplacedTasks(date);
  const priorityTaskIds =
    useDayRecords([date], (records) => getPriorityTaskIds(records.listByDate('task', date))) ?? [];
  const { arrangeTasks, isArranging, proposal, toggleLength, acceptProposal, rejectProposal } = useAiArrange(
    schedule,
    unplacedTasks,
  );
  const isShortForText = useIsShortForText();
  const [editedTaskId, setEditedTaskId] = useState<string | null>(null);
  const [openTimeboxId, setOpenTimeboxId] = useState<string | null>(null);
  const openEntry = listTimeboxEntries(schedule.entries).find(({ id }) => id === openTimeboxId);

  const proposedTimeboxes = (proposal?.placements ?? []).map(({ taskId, start, end }): ProposedTimebox => {
    const task = unplacedTasks.find(({ id }) => id === taskId);
    const isPriority = priorityTaskIds.includes(taskId);
    return { kind: 'proposal', id: taskId, title: task?.title ?? '', task, start, end, isPriority };
  });

  const lengthChoices = proposal?.lengthChoices ?? [];
  const hasChoices = lengthChoices.length > 0;
  const dock = proposal ? (
    <ProposalBar
      title={getProposalTitle(proposal)}
      notes={listProposalNotes(proposal)}
      acceptLabel="Accept"
      rejectLabel="Reject"
      canAccept={proposedTimeboxes.length > 0}
      onAccept={acceptProposal}
      onReject={rejectProposal}
      accessory={
        hasChoices && isShortForText && <LengthChoiceButton choices={lengthChoices} onToggle={toggleLength} />
      }
    >
      {hasChoices && !isShortForText && <LengthChoiceList choices={lengthChoices} onToggle={toggleLength} />}
    </ProposalBar>
  ) : (
    <TaskTray
      schedule={schedule}
      tasks={unplacedTasks}
      priorityTaskIds={priorityTaskIds}
      arrangeButton={<ArrangeButton isLoading={isArranging} onPress={arrangeTasks} />}
      onFinish={onNext}
    />
  );

  return (
    <View style={styles.step}>
      <View style={styles.top}>
        {!proposal && (schedule.calendarStatus === 'failed' ? <CalendarErrorBanner /> : <CalendarPrompt />)}
      </View>
      <Timeline
        schedule={schedule}
        nowViewFraction={NOW_VIEW_FRACTION}
        proposal={proposal && { timeboxes: proposedTimeboxes, replacedIds: [] }}
        dock={dock}
        onPressTimebox={setOpenTimeboxId}
      />
      {openTimeboxId !== null && (
        <TimeboxSheet
          entry={openEntry}
          schedule={schedule}
          onEditTask={setEditedTaskId}
          onClose={() => setOpenTimeboxId(null)}
        />
      )}
      {editedTaskId !== null && <TaskSheet taskId={editedTaskId} onClose={() => setEditedTaskId(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, gap: spacing.xs + 2 },
  top: { paddingHorizontal: spacing.gutter },
});
