import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { z } from 'zod';

import { Banner } from '@/components/ui';
import { useAccountManager, useWorkspace } from '@/context/AccountContext';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { UNSENT_TEXTS } from '@/repositories/unsentText';
import type { DeletionNotice } from '@/storage/openSyncState';
import type { LocalValue } from '@/storage/values/LocalValueStore';

import { HeldChangesSheet } from './HeldChangesSheet';
import { listHeldItems, type HeldItem } from './listHeldItems';

/** Null until the user opens or closes the sheet. It is stored because a change of layout remounts the banner. */
const sheetStateValue: LocalValue<{ noticeId: string; isOpen: boolean } | null> = {
  key: 'heldChangesSheet',
  schema: z.object({ noticeId: z.string(), isOpen: z.boolean() }).nullable(),
  defaultValue: null,
};

/** Opens the sheet by itself once, and stays until the user has decided. */
export function HeldChangesBanner({ notice }: { notice: DeletionNotice }): ReactElement {
  const accountManager = useAccountManager();
  const { localValues } = useWorkspace();
  const [sheetState, setSheetState] = useLocalValue(sheetStateValue);
  const isOpen = sheetState?.noticeId !== notice.id || sheetState.isOpen;
  const setIsOpen = (isSheetOpen: boolean): void =>
    setSheetState({ noticeId: notice.id, isOpen: isSheetOpen });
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
      {recordItems && isOpen && (
        <HeldChangesSheet items={[...recordItems, ...textItems]} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
