import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';

import { throwIfAborted, type ExportGaps, type SyncFailure } from '@/account/transfer/DataTransfer';
import { Button, ConfirmSheet } from '@/components/ui';
import { useAccountManager, useUser } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useTimeZone, useToday } from '@/context/TimeContext';
import { formatLongDate } from '@/domain/dates/formatting';
import { getLocalDate } from '@/domain/dates/wallClock';
import { formatCount } from '@/domain/text/formatCount';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';

import { ProgressSheet } from './ProgressSheet';
import { useTransferProgress } from './useTransferProgress';

const SYNC_FAILURE_MESSAGES: Record<SyncFailure, string> = {
  offline: 'Tidebox couldn’t sync just now.',
  signInRequired: 'Tidebox can’t sync until you sign in again.',
};

function describeGaps(
  { syncFailure, lastSyncedAt, unreadableRecordCount }: ExportGaps,
  formatInstant: (instant: number) => string,
): string {
  const sentences = [
    syncFailure && SYNC_FAILURE_MESSAGES[syncFailure],
    syncFailure &&
      (lastSyncedAt === null
        ? 'This phone hasn’t finished downloading your account, so the file may lack some or all of it.'
        : `The file will lack anything changed on your other phones since ${formatInstant(lastSyncedAt)}.`),
    unreadableRecordCount > 0 &&
      `It will lack ${formatCount(unreadableRecordCount, 'item')} that only a newer Tidebox can read.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Starts an export when it mounts, asks before an incomplete one, and ends with the share sheet. */
export function ExportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const accountManager = useAccountManager();
  const { files } = useServices();
  const isGuest = useUser() === null;
  const today = useToday();
  const timeZone = useTimeZone();
  const formatTime = useFormatTime();
  const { progress, startStage } = useTransferProgress();

  const {
    mutate,
    data: gaps,
    isError,
  } = useMutation({
    mutationKey: ['exportData'],
    async mutationFn({ shouldAcceptGaps }: { shouldAcceptGaps: boolean }) {
      const { signal } = startStage(isGuest ? 'Getting ready' : 'Syncing first');
      const foundGaps = shouldAcceptGaps ? null : await accountManager.syncBeforeExport();
      if (foundGaps) return foundGaps;
      throwIfAborted(signal);
      const file = files.createJsonFile(`tidebox-${today}.json`);
      await accountManager.exportData(file.appendText, startStage('Writing your file'));
      throwIfAborted(signal);
      await file.share();
      onClose();
      return null;
    },
  });
  useEffect(() => mutate({ shouldAcceptGaps: false }), [mutate]);
  const retryExport = (): void => mutate({ shouldAcceptGaps: false });

  if (isError) {
    return (
      <ConfirmSheet
        title="Couldn’t create the export"
        message="Your data is unchanged. Check that this phone has free space, then try again."
        confirmLabel="Try again"
        onConfirm={retryExport}
        onCancel={onClose}
      />
    );
  }
  if (!gaps) return <ProgressSheet title="Exporting" progress={progress} onStop={onClose} />;
  return (
    <ConfirmSheet
      title="This export may be incomplete"
      message={describeGaps(
        gaps,
        (instant) => `${formatLongDate(getLocalDate(instant, timeZone))} at ${formatTime(instant)}`,
      )}
      confirmLabel="Export anyway"
      onConfirm={() => mutate({ shouldAcceptGaps: true })}
      onCancel={onClose}
    >
      {gaps.syncFailure === 'offline' && (
        <Button label="Try syncing again" icon="sync" variant="tinted" onPress={retryExport} />
      )}
    </ConfirmSheet>
  );
}
