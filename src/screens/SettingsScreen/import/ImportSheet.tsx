import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement } from 'react';

import { ImportError, type ExportContent } from '@/account/transfer/DataTransfer';
import { readExportFile } from '@/account/transfer/readExportFile';
import { ProgressSheet } from '@/components/transfer/ProgressSheet';
import { useTransferProgress } from '@/components/transfer/useTransferProgress';
import { Button, ConfirmSheet, Sheet, Typography } from '@/components/ui';
import { useAccountManager, useWorkspace } from '@/context/AccountContext';
import { useShowToast } from '@/context/ToastContext';
import type { PickedFile } from '@/services/files/Files';

import { describeImportError, describeImportResult } from './importMessages';
import { ImportPreviewSheet } from './ImportPreviewSheet';

interface ImportSheetProps {
  file: PickedFile;
  onClose: () => void;
}

/** Reads `file` when it mounts, previews it, and imports it. Closing it stops the stage in progress. */
export function ImportSheet({ file, onClose }: ImportSheetProps): ReactElement {
  const accountManager = useAccountManager();
  const { records } = useWorkspace();
  const showToast = useShowToast();
  const { progress, startStage } = useTransferProgress();
  // A retry reuses it, because the file is released after one read.
  const contentRef = useRef<ExportContent | null>(null);

  const previewMutation = useMutation({
    mutationKey: ['previewImport'],
    // The mutation cache would keep a file's records in memory for five minutes.
    gcTime: 0,
    async mutationFn() {
      const content =
        contentRef.current ??
        (await readExportFile(file, startStage('Reading the file')).finally(() => file.release()));
      contentRef.current = content;
      const summary = await accountManager.previewImport(content, startStage('Comparing with your data'));
      return { content, summary };
    },
  });
  const importMutation = useMutation({
    mutationKey: ['importData'],
    gcTime: 0,
    async mutationFn({ content, shouldRestore }: { content: ExportContent; shouldRestore: boolean }) {
      const options = startStage('Saving to this phone');
      const result = await accountManager.importData(content, { ...options, shouldRestore });
      const isOpen = !options.signal.aborted;
      if (isOpen && result.status === 'saveFailed') return result;
      showToast({ message: describeImportResult(result) });
      if (isOpen) onClose();
      return null;
    },
  });
  const { mutate: startPreview, data: preview } = previewMutation;
  useEffect(() => startPreview(), [startPreview]);

  function restartPreview(): void {
    importMutation.reset();
    startPreview();
  }

  const error = previewMutation.error ?? importMutation.error;
  if (error) {
    const canRetry = error instanceof ImportError && error.code === 'offline';
    const button = canRetry ? (
      <Button label="Try again" onPress={restartPreview} />
    ) : (
      <Button label="OK" onPress={onClose} />
    );
    return (
      <Sheet title="Couldn’t import" onClose={onClose} footer={button}>
        <Typography tone="secondary">{describeImportError(error, records)}</Typography>
      </Sheet>
    );
  }
  if (importMutation.data) {
    return (
      <ConfirmSheet
        title="The import stopped"
        message={describeImportResult(importMutation.data)}
        error="This phone couldn’t save. Free some space, then continue."
        confirmLabel="Continue"
        cancelLabel="Not now"
        onConfirm={restartPreview}
        onCancel={onClose}
      />
    );
  }
  if (!importMutation.isIdle) {
    return <ProgressSheet title="Importing" progress={progress} stopLabel="Stop" onStop={onClose} />;
  }
  if (!preview) return <ProgressSheet title="Checking the file" progress={progress} onStop={onClose} />;
  return (
    <ImportPreviewSheet
      summary={preview.summary}
      insightCount={preview.content.insightCount}
      onImport={(shouldRestore) => importMutation.mutate({ content: preview.content, shouldRestore })}
      onClose={onClose}
    />
  );
}
