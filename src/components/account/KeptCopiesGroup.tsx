import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Chip, ConfirmSheet, ListGroup, ListRow } from '@/components/ui';
import { useAccountManager } from '@/context/AccountContext';
import { useShowToast } from '@/context/ToastContext';
import { addEmailBreakPoints } from '@/domain/text/addEmailBreakPoints';
import { formatCount } from '@/domain/text/formatCount';
import type { KeptCopy } from '@/storage/openRegistry';

function describeKeptCopy({ details }: KeptCopy): { owner: string; content: string } {
  if (!details) return { owner: 'An earlier account', content: 'Plans that may not have synced' };
  const { email, changeCount } = details;
  const content =
    changeCount === 0 ? 'Block list only' : `Plans, with ${formatCount(changeCount, 'change')} not synced`;
  return { owner: email, content };
}

function EraseKeptCopySheet({ copy, onClose }: { copy: KeptCopy; onClose: () => void }): ReactElement {
  const accountManager = useAccountManager();
  const showToast = useShowToast();
  const erasure = useMutation({
    mutationFn: () => accountManager.eraseKeptCopy(copy.ownerKey),
    onSuccess: () => {
      onClose();
      showToast({ message: 'The copy has been erased from this phone.' });
    },
  });
  const { owner, content } = describeKeptCopy(copy);
  return (
    <ConfirmSheet
      title="Erase this copy?"
      message="What only this phone has will be lost, and this can’t be undone. Nothing in the account itself changes."
      confirmLabel="Erase this copy"
      isDestructive
      isLoading={erasure.isPending}
      error={erasure.isError ? 'Couldn’t finish erasing it. Free up some space and try again.' : undefined}
      onConfirm={() => erasure.mutate()}
      onCancel={onClose}
    >
      <ListRow icon="archive-outline" title={content} subtitle={addEmailBreakPoints(owner)} />
    </ConfirmSheet>
  );
}

/** What this phone keeps for accounts that are signed out. Renders nothing if there is none. */
export function KeptCopiesGroup(): ReactElement | null {
  const copies = useStore(useAccountManager().keptCopies);
  const [selectedCopy, setSelectedCopy] = useState<KeptCopy | null>(null);
  if (copies.length === 0) return null;
  return (
    <>
      <ListGroup title="Kept on this phone" footer="Sign in to that account to pick up where you left off.">
        {copies.map((copy) => {
          const { owner, content } = describeKeptCopy(copy);
          return (
            <ListRow
              key={copy.ownerKey}
              title={content}
              subtitle={addEmailBreakPoints(owner)}
              trailing={
                <Chip
                  label="Erase"
                  tone="danger"
                  accessibilityLabel={`Erase the copy of ${owner}`}
                  onPress={() => setSelectedCopy(copy)}
                />
              }
            />
          );
        })}
      </ListGroup>
      {selectedCopy && <EraseKeptCopySheet copy={selectedCopy} onClose={() => setSelectedCopy(null)} />}
    </>
  );
}
