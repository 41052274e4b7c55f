import type { ReactElement } from 'react';

import { describeRecord } from '@/components/sync/describeRecord';
import { ListGroup, ListRow } from '@/components/ui';
import { useWorkspace } from '@/context/AccountContext';
import { getRecordKey, type SyncRecord } from '@/contracts/syncRecord';
import { formatInteger } from '@/domain/text/formatCount';

const MAX_ROW_COUNT = 20;

export function PendingGroup({ records }: { records: readonly SyncRecord[] }): ReactElement {
  const workspace = useWorkspace();
  const hiddenCount = records.length - MAX_ROW_COUNT;
  return (
    <ListGroup
      title="Waiting to sync"
      footer={hiddenCount > 0 ? `And ${formatInteger(hiddenCount)} more.` : undefined}
    >
      {records.slice(0, MAX_ROW_COUNT).map((record) => (
        <ListRow
          key={getRecordKey(record)}
          {...describeRecord(workspace.records, record.type, record.fields)}
        />
      ))}
    </ListGroup>
  );
}
