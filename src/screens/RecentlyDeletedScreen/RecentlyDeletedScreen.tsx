import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  ConfirmSheet,
  EmptyState,
  IconButton,
  Screen,
  SkeletonRows,
  StackHeader,
  Typography,
} from '@/components/ui';
import { useUser } from '@/context/AccountContext';
import { useNowValue, useToday } from '@/context/TimeContext';
import { useShowUndoToast } from '@/context/ToastContext';
import { DELETED_TEXT_RETENTION_DAYS } from '@/contracts/limits';
import { formatRelativeDate } from '@/domain/dates/formatting';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import { useDeepSelector } from '@/hooks/store/useDeepSelector';
import { useHistoryRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import {
  eraseDeletedItems,
  listDeletedItems,
  restoreDeletedItem,
  type DeletedItem,
} from '@/repositories/recentlyDeleted';
import { spacing, TOAST_CLEARANCE } from '@/theme';

import { DeletedItemCard } from './DeletedItemCard';

function EraseSheet({ items, onClose }: { items: DeletedItem[]; onClose: () => void }): ReactElement {
  const context = useWriteContext();
  const subject = items.length === 1 ? `“${items[0]?.title}”` : `All ${items.length} items`;
  const scope = useUser() ? 'here, and from your account and other phones as they sync' : 'from this phone';
  return (
    <ConfirmSheet
      title="Delete for good?"
      message={`${subject} will be erased ${scope}. Time already spent stays in your history, without the name. This can’t be undone.`}
      confirmLabel="Delete for good"
      isDestructive
      onConfirm={() => {
        eraseDeletedItems(context, items);
        onClose();
      }}
      onCancel={onClose}
    />
  );
}

export function RecentlyDeletedScreen(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const context = useWriteContext();
  const showUndoToast = useShowUndoToast();
  const today = useToday();
  const items = useHistoryRecords(useDeepSelector(listDeletedItems));
  const [itemsToErase, setItemsToErase] = useState<DeletedItem[] | null>(null);
  const serverTime = useNowValue(
    () => Math.ceil(context.records.estimateServerTime() / MINUTE_MS) * MINUTE_MS,
  );
  const hasItems = items !== null && items.length > 0;

  function restoreItem(item: DeletedItem): void {
    const { undo, isPriorityLost } = restoreDeletedItem(context, item);
    const date = context.records.getRecord('task', item.id)?.date;
    const listName = date ? formatRelativeDate(date, today) : 'Later';
    const starNote = isPriorityLost ? ', without its star' : '';
    showUndoToast(`Restored to ${item.type === 'task' ? listName : 'Routines'}${starNote}`, undo);
  }

  const introduction = (
    <Typography variant="callout" tone="secondary" style={styles.introduction}>
      {`Tasks and routines stay here for ${DELETED_TEXT_RETENTION_DAYS} days, then they’re deleted for good.`}
    </Typography>
  );
  const emptyState = (
    <EmptyState
      drawing="chest"
      title="Nothing to restore"
      message={`Delete a task or routine by mistake, and you’ll find it here for ${DELETED_TEXT_RETENTION_DAYS} days.`}
    />
  );
  return (
    <Screen>
      <StackHeader title="Recently deleted">
        {hasItems && (
          <IconButton
            icon="trash-outline"
            accessibilityLabel="Delete all for good"
            onPress={() => setItemsToErase(items)}
          />
        )}
      </StackHeader>
      <FlashList
        data={items}
        extraData={serverTime}
        keyExtractor={({ type, id }) => `${type}:${id}`}
        renderItem={({ item }) => (
          <DeletedItemCard
            item={item}
            serverTime={serverTime}
            onRestore={() => restoreItem(item)}
            onErase={() => setItemsToErase([item])}
          />
        )}
        ListHeaderComponent={hasItems ? introduction : null}
        ListEmptyComponent={items ? emptyState : <SkeletonRows rowHeight={112} />}
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: bottom + TOAST_CLEARANCE }}
      />
      {itemsToErase && <EraseSheet items={itemsToErase} onClose={() => setItemsToErase(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: spacing.xs, paddingBottom: spacing.lg },
});
