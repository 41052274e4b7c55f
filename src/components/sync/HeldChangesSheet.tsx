import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Banner, Button, CheckMark, Divider, PressableArea, Sheet, Typography } from '@/components/ui';
import { useAccountManager } from '@/context/AccountContext';
import { useShowToast } from '@/context/ToastContext';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import type { LocalValue } from '@/storage/values/LocalValueStore';
import { spacing } from '@/theme';

import type { HeldItem } from './listHeldItems';

/** The first key of each unchecked item. It is stored because a change of layout remounts the sheet. */
const uncheckedKeysValue: LocalValue<string[]> = {
  key: 'uncheckedHeldKeys',
  schema: z.array(z.string()),
  defaultValue: [],
};

interface HeldItemRowProps {
  item: HeldItem;
  isKept: boolean;
  onToggle: () => void;
}

function HeldItemRow({ item: { title, subtitle }, isKept, onToggle }: HeldItemRowProps): ReactElement {
  return (
    <PressableArea
      role="checkbox"
      aria-checked={isKept}
      accessibilityLabel={`Keep ${title}`}
      accessibilityHint={subtitle}
      onPress={onToggle}
      style={styles.row}
    >
      <CheckMark isChecked={isKept} />
      <View style={styles.text}>
        <Typography variant="bodyStrong" tone={isKept ? 'primary' : 'secondary'} numberOfLines={2}>
          {title}
        </Typography>
        <Typography variant="caption" tone="secondary" numberOfLines={2}>
          {subtitle}
        </Typography>
      </View>
    </PressableArea>
  );
}

function getKeepLabel(keptCount: number, itemCount: number): string {
  if (keptCount === itemCount) return itemCount === 1 ? 'Keep it' : 'Keep all';
  return keptCount === 0 ? 'Nothing selected' : `Keep ${keptCount}, delete ${itemCount - keptCount}`;
}

interface HeldChangesSheetProps {
  items: readonly HeldItem[];
  /** Postpones the decision. */
  onClose: () => void;
}

export function HeldChangesSheet({ items, onClose }: HeldChangesSheetProps): ReactElement {
  const accountManager = useAccountManager();
  const showToast = useShowToast();
  const [uncheckedKeys, setUncheckedKeys] = useLocalValue(uncheckedKeysValue);
  const isKept = ({ keys: [key = ''] }: HeldItem): boolean => !uncheckedKeys.includes(key);
  const uncheckedItems = items.filter((item) => !isKept(item));
  const keptCount = items.length - uncheckedItems.length;

  const resolution = useMutation({
    mutationKey: ['resolveHeldChanges'],
    mutationFn: ({ discardedItems }: { discardedItems: readonly HeldItem[]; isKeeping: boolean }) =>
      accountManager.resolveHeldChanges(discardedItems.flatMap(({ keys }) => keys)),
    onSuccess: (_result, { isKeeping }) => {
      setUncheckedKeys([]);
      showToast({ message: isKeeping ? 'Kept what you selected.' : 'Deleted from this phone.' });
    },
  });
  const isKeeping = resolution.isPending && resolution.variables.isKeeping;

  function toggleItem({ keys: [key = ''] }: HeldItem): void {
    setUncheckedKeys(
      uncheckedKeys.includes(key) ? uncheckedKeys.filter((other) => other !== key) : [...uncheckedKeys, key],
    );
  }

  const footer = (
    <>
      {resolution.isError && (
        <Banner
          icon="alert-circle"
          tone="danger"
          message="Couldn’t save that on this phone. Free up some space and try again."
        />
      )}
      <Button
        label={getKeepLabel(keptCount, items.length)}
        isLoading={isKeeping}
        isDisabled={keptCount === 0 || (resolution.isPending && !isKeeping)}
        onPress={() => resolution.mutate({ discardedItems: uncheckedItems, isKeeping: true })}
      />
      <Button
        label={items.length === 1 ? 'Delete it' : 'Delete all'}
        variant="text"
        tone="danger"
        isDisabled={resolution.isPending}
        onPress={() => resolution.mutate({ discardedItems: items, isKeeping: false })}
      />
    </>
  );
  return (
    <Sheet title="Keep your unsynced changes?" onClose={onClose} footer={footer}>
      <Typography tone="secondary">
        Delete data was used on your account before the changes below had synced. They may be from before or
        after it, so choose what to keep.
      </Typography>
      <View>
        {items.map((item, index) => (
          <View key={item.keys[0]}>
            {index > 0 && <Divider />}
            <HeldItemRow item={item} isKept={isKept(item)} onToggle={() => toggleItem(item)} />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
