import { createSyncRecord } from '@/contracts/syncRecord';

export const PRO_ENTITLEMENT = { pro: true, productId: 'pro_yearly', expiresAt: null };

export function createTaskRecord(id: string, fields = {}, updatedAt = 1000) {
  const defaults = {
    title: `Task ${id}`,
    date: '2027-01-12',
    order: 0,
    estimateMin: 30,
    status: 'open',
    createdAt: 1000,
  };
  return createSyncRecord('task', id, { ...defaults, ...fields }, updatedAt);
}

export function createTaskRecords(count: number, firstIndex = 0, fields = {}) {
  return Array.from({ length: count }, (_, index) => createTaskRecord(`t${firstIndex + index}`, fields));
}

/** The record after a write of `fields` at `updatedAt`. */
export function editRecord(record, fields, updatedAt: number) {
  const edit = createSyncRecord(record.type, record.id, fields, updatedAt);
  return {
    ...edit,
    fields: { ...record.fields, ...edit.fields },
    fieldUpdatedAt: { ...record.fieldUpdatedAt, ...edit.fieldUpdatedAt },
  };
}
