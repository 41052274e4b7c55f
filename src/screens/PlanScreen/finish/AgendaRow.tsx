import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupedRow, type RowPosition } from '@/components/tasks/GroupedRow';
import { Icon, ListRow } from '@/components/ui';
import { formatDuration } from '@/domain/dates/formatting';
import { getDurationMinutes } from '@/domain/dates/intervals';
import type { TimeboxEntry } from '@/domain/scheduling/scheduleEntries';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';
import { spacing } from '@/theme';

interface AgendaRowProps extends RowPosition {
  timebox: TimeboxEntry;
}

export function AgendaRow({ timebox, isFirst, isLast }: AgendaRowProps): ReactElement {
  const formatTime = useFormatTime();
  const { title, start, isPriority } = timebox;
  const { icon, color } = getTaskAppearance(timebox.task ?? timebox);
  const details = [formatTime(start), formatDuration(getDurationMinutes(timebox)), isPriority && 'Priority'];
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <View style={styles.row}>
        <ListRow
          icon={icon}
          tone={color}
          title={title}
          subtitle={details.filter(Boolean).join(' · ')}
          trailing={isPriority && <Icon name="star" size={16} tone="priority" />}
        />
      </View>
    </GroupedRow>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.lg } });
