import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui';
import type { RejectedRecord } from '@/contracts/syncProtocol';
import { getRecordKey } from '@/contracts/syncRecord';

import { RejectedRow } from './RejectedRow';

const MAX_ROW_COUNT = 20;

export function RejectedGroup({ records }: { records: readonly RejectedRecord[] }): ReactElement {
  return (
    <ListGroup title="Couldn’t sync" footer="These stay on this phone, and everything else keeps syncing.">
      {records.slice(0, MAX_ROW_COUNT).map((record) => (
        <RejectedRow key={getRecordKey(record)} record={record} />
      ))}
    </ListGroup>
  );
}
