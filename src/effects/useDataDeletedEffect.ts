import { useEffect, useRef } from 'react';

import { useUser, useWorkspace } from '@/context/AccountContext';
import { useShowToast } from '@/context/ToastContext';

export const DATA_DELETED_MESSAGE = 'Your data has been deleted.';

/** Only Delete data replaces an account's workspace, and on a second phone that would look like data loss. */
export function useDataDeletedEffect(): void {
  const showToast = useShowToast();
  const workspace = useWorkspace();
  const uid = useUser()?.uid;
  const previousRef = useRef({ workspace, uid });
  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { workspace, uid };
    if (workspace !== previous.workspace && uid !== undefined && uid === previous.uid) {
      showToast({ message: DATA_DELETED_MESSAGE });
    }
  }, [workspace, uid, showToast]);
}
