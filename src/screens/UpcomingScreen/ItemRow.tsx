import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskRowContent } from '@/components/tasks/TaskRowContent';
import { Icon, IconBadge, PressableArea, Typography, type IconName } from '@/components/ui';
import { useToday } from '@/context/TimeContext';
import type { LocalDate, Task } from '@/contracts/records';
import { formatDuration } from '@/domain/dates/formatting';
import { getDurationMinutes } from '@/domain/dates/intervals';
import type { UpcomingItem } from '@/domain/planning/upcoming';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import { formatLengthProgress } from '@/domain/tasks/taskLength';
import { formatListName } from '@/domain/tasks/taskMessages';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { usePartialRecords } from '@/hooks/store/useRecords';
import { getTaskFocusedMinutes } from '@/repositories/taskProgress';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, spacing, type ToneName } from '@/theme';

interface PlainRowProps {
  icon: IconName;
  tone: ToneName;
  title: string;
  detail: string;
  time?: string;
  onPress: () => void;
}

/** Lines up with `TaskRowContent`. */
function PlainRow({ icon, tone, title, detail, time, onPress }: PlainRowProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <PressableArea
      accessibilityLabel={[title, time, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.row, styles.plainRow]}
    >
      <IconBadge name={icon} tone={tone} size={isNarrow ? 28 : 32} />
      <View style={styles.text}>
        <Typography variant="bodyStrong" numberOfLines={2}>
          {title}
        </Typography>
        <Typography variant="caption" tone="secondary">
          {detail}
        </Typography>
      </View>
      {time !== undefined && (
        <Typography
          variant="caption"
          tone="secondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.time}
        >
          {time}
        </Typography>
      )}
    </PressableArea>
  );
}

function DeadlineRow({ task, onPress }: { task: Task; onPress: () => void }): ReactElement {
  const today = useToday();
  const focusedMinutes = usePartialRecords((records) => getTaskFocusedMinutes(records, task.id));
  const listText = task.date === null ? 'In Later' : `Planned: ${formatListName(task.date, today)}`;
  return (
    <PlainRow
      icon="flag"
      tone={getTaskAppearance(task).color}
      title={`${task.title} is due`}
      detail={[formatLengthProgress(task, focusedMinutes), listText].filter(Boolean).join(' · ')}
      onPress={onPress}
    />
  );
}

interface ItemRowProps {
  item: UpcomingItem;
  date: LocalDate;
  onEdit: (taskId: string) => void;
  onMove: (task: Task) => void;
}

export function ItemRow({ item, date, onEdit, onMove }: ItemRowProps): ReactElement {
  const navigation = useNavigation();
  const formatTime = useFormatTime();
  const openDay = (): void =>
    navigation.navigate('Tabs', { screen: 'Today', params: { date } }, { pop: true });

  switch (item.kind) {
    case 'deadline':
      return <DeadlineRow task={item.task} onPress={() => onEdit(item.id)} />;
    case 'timebox': {
      const title = item.timebox.title ?? '';
      const { icon, color } = getTaskAppearance({ title });
      const detail = formatDuration(getDurationMinutes(item.timebox));
      return (
        <PlainRow
          icon={icon}
          tone={color}
          title={title}
          detail={detail}
          time={formatTime(item.timebox.start)}
          onPress={openDay}
        />
      );
    }
    case 'event': {
      const { event } = item;
      return (
        <PlainRow
          icon="calendar"
          tone="slate"
          title={event.title}
          detail={event.isAllDay ? 'Calendar' : `Until ${formatTime(event.end)} · Calendar`}
          time={event.isAllDay ? 'All day' : formatTime(event.start)}
          onPress={openDay}
        />
      );
    }
    case 'task': {
      const { task, isStarred } = item;
      return (
        <View style={styles.row}>
          <TaskRowContent
            task={task}
            isStarred={isStarred}
            accessibilityLabel={`Edit ${task.title}`}
            onPress={() => onEdit(task.id)}
          />
          <PressableArea
            accessibilityLabel={`Move ${task.title}`}
            onPress={() => onMove(task)}
            style={styles.moveButton}
          >
            <Icon name="arrow-redo-outline" size={18} tone="secondary" />
          </PressableArea>
        </View>
      );
    }
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md, paddingRight: spacing.xs },
  plainRow: { minHeight: 54 },
  text: { flex: 1, paddingVertical: spacing.sm, paddingLeft: spacing.sm + 2, paddingRight: spacing.sm },
  // In the column of the tasks' times.
  time: { paddingRight: MIN_TOUCH_SIZE + spacing.sm },
  moveButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
