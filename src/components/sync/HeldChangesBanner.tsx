import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useAccountManager, useWorkspace } from '@/context/AccountContext';
import { UNSENT_TEXTS } from '@/repositories/unsentText';
import type { DeletionNotice } from '@/storage/openSyncState';

import { HeldChangesSheet } from './HeldChangesSheet';
import { listHeldItems, type HeldItem } from './listHeldItems';

/** Opens the sheet by itself once, and stays until the user has decided. */
export function HeldChangesBanner({ notice }: { notice: DeletionNotice }): ReactElement {
  const accountManager = useAccountManager();
  const { localValues } = useWorkspace();
  const [isOpen, setIsOpen] = useState<boolean | null>(null);
  const markSeen = useMutation({ mutationFn: () => accountManager.markDeletionNoticeSeen() });
  const {
    data: recordItems,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['heldRecords', notice.id],
    queryFn: async () => listHeldItems(await accountManager.listHeldRecords()),
    networkMode: 'always',
    gcTime: 0,
  });
  const textItems = UNSENT_TEXTS.filter(({ key }) => notice.unsentTextKeys.includes(key))
    .map(({ key, label, getText }): HeldItem => ({
      title: getText(localValues),
      subtitle: label,
      keys: [key],
    }))
    .filter(({ title }) => title !== '');

  function closeSheet(): void {
    setIsOpen(false);
    markSeen.mutate();
  }

  if (isError) {
    const action = { label: 'Try again', onPress: () => void refetch() };
    return (
      <Banner
        icon="alert-circle-outline"
        tone="danger"
        message="Couldn’t load your unsynced changes"
        action={action}
      />
    );
  }
  return (
    <>
      <Banner
        icon="help-circle-outline"
        tone="accent"
        message="Unsynced changes need your decision"
        action={{ label: 'Review', onPress: () => setIsOpen(true) }}
      />
      {recordItems && (isOpen ?? !notice.isSeen) && (
        <HeldChangesSheet items={[...recordItems, ...textItems]} onClose={closeSheet} />
      )}
    </>
  );
}
