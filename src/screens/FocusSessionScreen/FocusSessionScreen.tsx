import type { ReactElement } from 'react';

import { useScreenTimer } from '@/components/timers/useScreenTimer';
import { Screen, StackHeader } from '@/components/ui';
import { useRecords } from '@/hooks/store/useRecords';

import { RunningSession } from './RunningSession';
import { SessionSummary } from './SessionSummary';

export function FocusSessionScreen(): ReactElement {
  const timer = useScreenTimer('focus');
  const session = useRecords((records) =>
    timer?.endedAt ? records.getRecord('focusSession', timer.id) : undefined,
  );
  if (timer?.endedAt === null) return <RunningSession timer={timer} />;
  if (timer && session) return <SessionSummary timer={timer} session={session} />;
  return (
    <Screen>
      <StackHeader title="Focus" backButton="close" />
    </Screen>
  );
}
