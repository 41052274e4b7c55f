import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui';

interface LeaveGuard {
  /** Goes back without the question, after a save or a delete. */
  leaveScreen: () => void;
  /** The caller renders it. */
  confirmationSheet: ReactElement | null;
}

export function useLeaveGuard(hasEdits: boolean, onDiscard: () => void): LeaveGuard {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasEdits, ({ data: { action } }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  function leaveScreen(): void {
    isLeaveAllowedRef.current = true;
    navigation.goBack();
  }

  const confirmationSheet = blockedAction && (
    <ConfirmSheet
      title="Discard your changes?"
      message="They haven’t been saved yet."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        onDiscard();
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
  return { leaveScreen, confirmationSheet };
}
