import type { ReactElement } from 'react';

import type { FocusSession } from '@/contracts/records';
import { getSessionAutoEndAt } from '@/domain/focus/focusSessions';
import { getSessionTitle } from '@/domain/timers/formatting';
import { useFormatTime } from '@/hooks/schedule/useFormatTime';

import { CardLayout } from './CardLayout';
import { useFocusTone } from './useFocusTone';

/** Has no controls, because only the device that started a session runs it. */
export function RemoteSessionCard({ session }: { session: FocusSession }): ReactElement {
  const formatTime = useFormatTime();
  const tone = useFocusTone(session.taskId);
  const isPaused = session.state === 'paused';
  return (
    <CardLayout
      icon="phone-portrait-outline"
      status={isPaused ? 'Paused on another device' : 'Running on another device'}
      title={getSessionTitle(session)}
      detail={isPaused ? 'Resume it there' : `Until ${formatTime(getSessionAutoEndAt(session))}`}
      tone={tone}
    />
  );
}
