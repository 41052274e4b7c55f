import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Timer } from '@/domain/timers/timer';
import { useLocalValue } from '@/hooks/store/useLocalValue';
import { useWriteContext } from '@/hooks/store/useWriteContext';
import { dismissTimerSummary, timerValue } from '@/repositories/timers';

type TimerOfKind<Kind> = Extract<Timer, { kind: Kind }>;

const FALLBACK_TABS = { focus: 'Today', routine: 'Routines' } as const;

function isTimerOfKind<Kind extends Timer['kind']>(
  timer: Timer | null,
  kind: Kind,
): timer is TimerOfKind<Kind> {
  return timer?.kind === kind;
}

/**
 * The active or just ended timer for the screen of `kind`. Leaving the screen dismisses its summary. With no
 * such timer, as after a tap on an old notification, it returns null and goes to a tab.
 */
export function useScreenTimer<Kind extends Timer['kind']>(kind: Kind): TimerOfKind<Kind> | null {
  const navigation = useNavigation();
  const context = useWriteContext();
  const isFocused = useIsFocused();
  const [storedTimer] = useLocalValue(timerValue);
  // Read once, so that a summary dismissed here stays drawn while the screen closes.
  const [dismissedTimerId] = useState(storedTimer?.isSummaryDismissed ? storedTimer.id : null);
  const timer = isTimerOfKind(storedTimer, kind) && storedTimer.id !== dismissedTimerId ? storedTimer : null;
  const hasTimer = timer !== null;

  useEffect(() => {
    if (hasTimer) return navigation.addListener('beforeRemove', () => dismissTimerSummary(context));
    if (isFocused) navigation.navigate('Tabs', { screen: FALLBACK_TABS[kind] }, { pop: true });
  }, [navigation, context, kind, hasTimer, isFocused]);

  return timer;
}
