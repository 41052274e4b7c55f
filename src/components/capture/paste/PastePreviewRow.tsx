import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskBadge } from '@/components/tasks/TaskBadge';
import { Divider, Icon, PressableArea, Typography } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate } from '@/contracts/records';
import { getDraftDate } from '@/domain/capture/draftSchedule';
import type { ParsedTaskDraft } from '@/domain/capture/parseCapture';
import type { ShorthandPart } from '@/domain/capture/shorthand';
import { formatDuration } from '@/domain/dates/formatting';
import { describeRecurrence } from '@/domain/recurrence/describeRecurrence';
import { formatDeadline } from '@/domain/tasks/deadlines';
import { formatListName } from '@/domain/tasks/taskMessages';
import { formatCount } from '@/domain/text/formatCount';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { ShorthandChips } from '../ShorthandChips';

const BADGE_SIZE = 30;

export type PartActions = Omit<ComponentProps<typeof ShorthandChips>, 'parts'>;

interface PastePreviewRowProps extends PartActions {
  draft: ParsedTaskDraft;
  parts: readonly ShorthandPart[];
  listDate: LocalDate | null;
  /** True for the first task that is no longer under the heading above it. */
  isAfterSection: boolean;
}

/** One task to add. A tap shows its steps, its notes and the chips of its shorthand. */
export function PastePreviewRow({
  draft,
  parts,
  listDate,
  isAfterSection,
  ...partActions
}: PastePreviewRowProps): ReactElement {
  const today = useToday();
  const formatTime = useFormatTime();
  const [isExpanded, setIsExpanded] = useState(false);
  const {
    title,
    notes,
    startTime,
    dueDate,
    recurrence,
    estimateMin,
    label,
    isDone,
    isStarred,
    steps = [],
  } = draft;
  const date = getDraftDate(draft, listDate, today);
  const hasOwnDate = draft.date !== undefined || date !== listDate;
  const schedule = [hasOwnDate && formatListName(date, today), startTime && formatTime(startTime)]
    .filter(Boolean)
    .join(' · ');
  const details = [
    isDone && 'Done',
    recurrence && describeRecurrence(recurrence),
    dueDate && formatDeadline(dueDate, today),
    estimateMin && formatDuration(estimateMin),
    steps.length > 0 && formatCount(steps.length, 'step'),
    label && `#${label}`,
    notes && !isExpanded && notes.replaceAll('\n', ' '),
  ]
    .filter(Boolean)
    .join(' · ');
  const visibleParts = isExpanded ? parts : parts.filter(({ isSuggestion }) => isSuggestion);

  return (
    <View>
      {isAfterSection && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
      <PressableArea
        accessibilityLabel={[title, isStarred && 'Priority', schedule, details].filter(Boolean).join(', ')}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.row}
      >
        <TaskBadge task={draft} size={BADGE_SIZE} />
        <View style={styles.text}>
          <Typography
            variant="bodyStrong"
            tone={isDone ? 'secondary' : 'primary'}
            numberOfLines={isExpanded ? undefined : 2}
            style={isDone && styles.done}
          >
            {title}
          </Typography>
          {details !== '' && (
            <Typography variant="micro" tone="secondary" numberOfLines={isExpanded ? undefined : 2}>
              {details}
            </Typography>
          )}
        </View>
        {isStarred && <Icon name="star" size={15} tone="priority" />}
        {schedule !== '' && (
          <Typography variant="caption" tone="secondary" style={styles.schedule}>
            {schedule}
          </Typography>
        )}
      </PressableArea>
      {isExpanded && (
        <View style={styles.contents}>
          {steps.map((step, index) => (
            <View key={index} style={styles.step}>
              <Icon
                name={draft.doneStepIndexes?.includes(index) ? 'checkmark-circle' : 'ellipse-outline'}
                size={16}
                tone="secondary"
              />
              <Typography variant="callout" style={styles.text}>
                {step}
              </Typography>
            </View>
          ))}
          {notes !== undefined && (
            <Typography variant="caption" tone="secondary">
              {notes}
            </Typography>
          )}
        </View>
      )}
      {visibleParts.length > 0 && (
        <View style={styles.chips}>
          <ShorthandChips parts={visibleParts} {...partActions} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { paddingVertical: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
  done: { textDecorationLine: 'line-through' },
  schedule: { maxWidth: '42%', textAlign: 'right' },
  contents: { gap: spacing.xs, marginLeft: BADGE_SIZE + spacing.md },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  chips: { marginLeft: BADGE_SIZE },
});
