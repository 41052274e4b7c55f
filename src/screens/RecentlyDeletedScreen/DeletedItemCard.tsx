import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskBadge } from '@/components/tasks/TaskBadge';
import { Card, Chip, IconBadge, Typography } from '@/components/ui';
import { DELETED_TEXT_RETENTION_DAYS } from '@/contracts/limits';
import type { Instant } from '@/contracts/records';
import { formatCount } from '@/domain/text/formatCount';
import type { DeletedItem } from '@/repositories/recentlyDeleted';
import { DAY_MS } from '@/domain/dates/calendarDates';
import { spacing } from '@/theme';

interface DeletedItemCardProps {
  item: DeletedItem;
  serverTime: Instant;
  onRestore: () => void;
  onErase: () => void;
}

export function DeletedItemCard({
  item,
  serverTime,
  onRestore,
  onErase,
}: DeletedItemCardProps): ReactElement {
  const isTask = item.type === 'task';
  const label = isTask ? 'Task' : 'Routine';
  const dayCount = Math.min(Math.ceil((item.expiresAt - serverTime) / DAY_MS), DELETED_TEXT_RETENTION_DAYS);
  const isLastDay = dayCount <= 1;
  const timeLeft = isLastDay ? 'Last day' : `${formatCount(dayCount, 'day')} left`;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {isTask ? <TaskBadge task={item} /> : <IconBadge name="repeat" tone="routine" />}
        <View style={styles.text}>
          <Typography variant="bodyStrong" numberOfLines={3}>
            {item.title}
          </Typography>
          <Typography variant="caption" tone={isLastDay ? 'danger' : 'secondary'}>
            {`${label} · ${dayCount > 0 ? timeLeft : 'Expired'}`}
          </Typography>
        </View>
      </View>
      {item.preview !== '' && (
        <Typography variant="callout" tone="secondary" numberOfLines={2}>
          {item.preview}
        </Typography>
      )}
      <View style={styles.actions}>
        <Chip
          label="Restore"
          icon="arrow-undo"
          accessibilityLabel={`Restore ${item.title}`}
          onPress={onRestore}
        />
        <Chip
          label="Delete for good"
          tone="danger"
          accessibilityLabel={`Delete for good: ${item.title}`}
          onPress={onErase}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md, paddingBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
