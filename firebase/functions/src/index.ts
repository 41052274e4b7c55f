import { initializeApp } from 'firebase-admin/app';

export { deleteAccountData } from './sync/deleteAccountData';
export { eraseDeletedUser } from './sync/eraseDeletedUser';
export { pullChanges } from './sync/pullChanges';
export { pushChanges } from './sync/pushChanges';

initializeApp();
