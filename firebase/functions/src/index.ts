import { initializeApp } from 'firebase-admin/app';

export { aiSchedule } from './ai/aiSchedule';
export { generateInsight } from './ai/generateInsight';
export { deleteAccountData } from './sync/deleteAccountData';
export { eraseDeletedUser } from './sync/eraseDeletedUser';
export { eraseEndedEpoch } from './sync/eraseEndedEpoch';
export { getAccountStatus } from './sync/getAccountStatus';
export { getDeletionReceipt } from './sync/getDeletionReceipt';
export { pullChanges } from './sync/pullChanges';
export { pushChanges } from './sync/pushChanges';

initializeApp();
