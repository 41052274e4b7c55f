import { useState, type ReactElement } from 'react';

import type { ImportEffect, ImportSummary } from '@/account/transfer/DataTransfer';
import { Button, ListGroup, ListRow, Sheet, SwitchRow, Typography, type IconName } from '@/components/ui';
import { formatCount } from '@/domain/text/formatCount';
import type { ToneName } from '@/theme';

import { describeTitles } from './importMessages';

const EFFECT_ROWS: { effect: ImportEffect; verb: string; icon: IconName; tone?: ToneName }[] = [
  { effect: 'added', verb: 'Adds', icon: 'add' },
  { effect: 'changed', verb: 'Updates', icon: 'create-outline' },
  { effect: 'deleted', verb: 'Deletes', icon: 'trash-outline', tone: 'danger' },
];

interface ImportPreviewSheetProps {
  summary: ImportSummary;
  insightCount: number;
  onImport: (shouldRestore: boolean) => void;
  onClose: () => void;
}

export function ImportPreviewSheet({
  summary: { effects, addedBlockRuleCount },
  insightCount,
  onImport,
  onClose,
}: ImportPreviewSheetProps): ReactElement {
  const rows = EFFECT_ROWS.filter(({ effect }) => effects[effect].count > 0);
  const hasChanges = rows.length > 0 || addedBlockRuleCount > 0;
  const canRestore = effects.restored.count > 0;
  // Restoring is the only reason to import a file that changes nothing else.
  const [shouldRestore, setShouldRestore] = useState(!hasChanges);
  const insightNote = insightCount > 0 && (
    <Typography variant="caption" tone="secondary">
      {`The file’s ${formatCount(insightCount, 'insight')} can’t be imported, because only Tidebox Pro writes insights.`}
    </Typography>
  );

  if (!hasChanges && !canRestore) {
    return (
      <Sheet title="Nothing to import" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
        <Typography tone="secondary">
          You already have the plans in that file, or newer versions of them.
        </Typography>
        {insightNote}
      </Sheet>
    );
  }
  const footer = (
    <>
      <Button
        label="Import this file"
        isDisabled={!hasChanges && !shouldRestore}
        onPress={() => onImport(shouldRestore)}
      />
      <Button label="Cancel" variant="text" onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Import this file?" subtitle="Your newer edits are kept" onClose={onClose} footer={footer}>
      {hasChanges && (
        <ListGroup isOnSurface>
          {rows.map(({ effect, verb, icon, tone }) => (
            <ListRow
              key={effect}
              icon={icon}
              tone={tone}
              title={`${verb} ${formatCount(effects[effect].count, 'item')}`}
              subtitle={describeTitles(effects[effect])}
            />
          ))}
          {addedBlockRuleCount > 0 && (
            <ListRow
              icon="shield-outline"
              title={`Adds ${formatCount(addedBlockRuleCount, 'app')} to your block list`}
            />
          )}
        </ListGroup>
      )}
      {canRestore && (
        <ListGroup isOnSurface title="Deleted since this export">
          <SwitchRow
            icon="arrow-undo-outline"
            title={`Restore ${formatCount(effects.restored.count, 'item')}`}
            subtitle={describeTitles(effects.restored)}
            isOn={shouldRestore}
            onChange={setShouldRestore}
          />
        </ListGroup>
      )}
      {insightNote}
    </Sheet>
  );
}
