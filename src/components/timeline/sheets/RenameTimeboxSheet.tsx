import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { DraftBanner } from '@/components/drafts/DraftBanner';
import { useAutosavedText } from '@/components/drafts/useAutosavedText';
import { OtherVersions } from '@/components/sync/OtherVersions';
import { Button, Sheet, TextField } from '@/components/ui';
import { useShowToast, useShowUndoToast } from '@/context/ToastContext';
import { formatTaskNames } from '@/domain/tasks/taskMessages';
import { timeboxTitleSchema } from '@/domain/timeboxes/timeboxTitle';
import { useRecords } from '@/hooks/store/useRecords';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { restoreTimebox, updateTimebox } from '@/repositories/timeboxEdits';

interface RenameTimeboxSheetProps {
  timeboxId: string;
  title: string;
  onClose: () => void;
}

export function RenameTimeboxSheet({
  timeboxId,
  title: entryTitle,
  onClose,
}: RenameTimeboxSheetProps): ReactElement {
  const context = useWriteContext();
  const showToast = useShowToast();
  const showUndoToast = useShowUndoToast();
  // Inside another sheet, `entryTitle` arrives one commit after a keystroke.
  const title = useRecords((records) => records.getRecord('timebox', timeboxId)?.title) ?? entryTitle;
  const name = useAutosavedText({
    target: { type: 'timebox', id: timeboxId, field: 'title' },
    storedText: title,
    schema: timeboxTitleSchema,
    saveText: (text) => updateTimebox(context, timeboxId, { title: text }),
  });

  // Another device's removal of the timebox unmounts this sheet.
  const offerRestore = useEffectEvent(() => {
    if (context.records.getRecord('timebox', timeboxId)) return;
    showToast({
      message: `${formatTaskNames([{ title }])} was removed on another device`,
      action: { label: 'Restore', onPress: () => restoreTimebox(context, timeboxId) },
    });
  });
  useEffect(() => () => offerRestore(), []);

  function closeSheet(): void {
    onClose();
    if (name.isEdited) showUndoToast(`Renamed to ${formatTaskNames([{ title }])}`, name.revertEdit);
  }

  return (
    <Sheet
      title="Rename"
      onClose={closeSheet}
      footer={
        <Button
          label="Done"
          accessibilityLabel="Finish renaming"
          isDisabled={name.hasDraft}
          onPress={closeSheet}
        />
      }
    >
      <TextField
        {...name.inputProps}
        label="Name"
        placeholder={title}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={name.hasDraft ? undefined : closeSheet}
      />
      {name.hasDraft && <DraftBanner onDiscard={name.discardDraft} />}
      <OtherVersions type="timebox" id={timeboxId} field="title" />
    </Sheet>
  );
}
