import { useState, type ReactElement } from 'react';

import { Button, Sheet, TextField } from '@/components/ui';
import { timeboxTitleSchema } from '@/domain/timeboxes/timeboxTitle';

interface RenameTimeboxSheetProps {
  title: string;
  /** The caller closes the sheet. */
  onSave: (title: string) => void;
  onClose: () => void;
}

export function RenameTimeboxSheet({ title, onSave, onClose }: RenameTimeboxSheetProps): ReactElement {
  const [text, setText] = useState(title);
  const { data: validTitle, error } = timeboxTitleSchema.safeParse(text);

  function saveTitle(): void {
    if (validTitle !== undefined) onSave(validTitle);
  }

  return (
    <Sheet
      title="Rename"
      onClose={onClose}
      footer={<Button label="Save" isDisabled={validTitle === undefined} onPress={saveTitle} />}
    >
      <TextField
        label="Name"
        autoFocus
        value={text}
        error={error?.issues[0]?.message}
        returnKeyType="done"
        onChangeText={setText}
        onSubmitEditing={saveTitle}
      />
    </Sheet>
  );
}
