import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { useStore } from 'zustand';

import { ExportSheet } from '@/components/transfer/ExportSheet';
import { ListGroup, ListRow, OfferBanner, Sheet, Typography } from '@/components/ui';
import { useAccountManager } from '@/context/AccountContext';
import { useIsNarrowForText } from '@/hooks/layout/useIsNarrowForText';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import type { LocalValue } from '@/storage/values/LocalValueStore';

/** A few days of planning. */
const MIN_RECORD_COUNT = 30;

const isOfferAnsweredValue: LocalValue<boolean> = {
  key: 'isBackupOfferAnswered',
  schema: z.boolean(),
  defaultValue: false,
};

/** Offers a guest an account or an export, until the guest picks one or dismisses it. */
export function BackupOffer(): ReactElement | null {
  const navigation = useNavigation();
  const isNarrowForText = useIsNarrowForText();
  const [isAnswered, setIsAnswered] = useLocalValue(isOfferAnsweredValue);
  const [openSheet, setOpenSheet] = useState<'choice' | 'export' | null>(null);
  // Every record of a guest is pending, so this count needs no pass over the history.
  const hasDataToLose = useStore(
    useAccountManager().syncStatus,
    ({ phase, pendingCount }) => phase === 'localOnly' && pendingCount >= MIN_RECORD_COUNT,
  );
  const closeSheet = (): void => setOpenSheet(null);

  function openSignUp(): void {
    setIsAnswered(true);
    closeSheet();
    navigation.navigate('SignIn', { mode: 'signUp' });
  }

  function startExport(): void {
    setIsAnswered(true);
    setOpenSheet('export');
  }

  if (openSheet === 'export') return <ExportSheet onClose={closeSheet} />;
  if (isAnswered || !hasDataToLose) return null;
  return (
    <>
      <OfferBanner
        icon="cloud-upload-outline"
        message={isNarrowForText ? 'No backup' : 'Your plans are only on this phone'}
        action={{ label: 'Back up', onPress: () => setOpenSheet('choice') }}
        dismissLabel="Dismiss backup suggestion"
        onDismiss={() => setIsAnswered(true)}
      />
      {openSheet === 'choice' && (
        <Sheet title="Back up your plans" onClose={closeSheet}>
          <Typography tone="secondary">
            If you lose this phone or remove the app, your plans could go with it.
          </Typography>
          <ListGroup isOnSurface footer="Both are always in Settings.">
            <ListRow
              icon="cloud-upload-outline"
              title="Create a free account"
              subtitle="Backs up every change as you go"
              onPress={openSignUp}
            />
            <ListRow
              icon="share-outline"
              title="Export a file"
              subtitle="A copy of your plans as they are now"
              onPress={startExport}
            />
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
