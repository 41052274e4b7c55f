import type { ReactElement } from 'react';

import { useScreenTimer } from '@/components/timers/useScreenTimer';

import { RunningRoutine } from './RunningRoutine';
import { RunSummary } from './RunSummary';

export function RoutineRunnerScreen(): ReactElement | null {
  const timer = useScreenTimer('routine');
  if (timer === null) return null;
  if (timer.endedAt === null) return <RunningRoutine timer={timer} />;
  return <RunSummary timer={timer} endedAt={timer.endedAt} />;
}
