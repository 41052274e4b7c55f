import type { ReactElement } from 'react';

import { RingGauge, Typography } from '@/components/ui';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import type { Countdown, Phase } from '@/domain/timers/timer';
import { useRemainingMinutes } from '@/hooks/timers/useCountdownValue';
import { CARD_RING_SIZE } from '@/components/timers/TimerCardLayout';
import { usePhaseColor } from '@/components/timers/usePhaseColor';

/** Three digits do not fit inside the ring. */
const MAX_SHOWN_MINUTES = 99;

/** Shows whole minutes, so it re-renders once a minute. */
export function CompactCountdownRing({
  countdown,
  phase,
}: {
  countdown: Countdown;
  phase: Phase;
}): ReactElement {
  const color = usePhaseColor(phase.kind);
  const remainingMinutes = useRemainingMinutes(countdown);
  const fraction = (remainingMinutes * MINUTE_MS) / phase.durationMs;
  return (
    <RingGauge fraction={fraction} size={CARD_RING_SIZE} strokeWidth={6} color={color}>
      <Typography variant="calloutStrong" allowFontScaling={false}>
        {remainingMinutes > MAX_SHOWN_MINUTES
          ? `${Math.round(remainingMinutes / 60)}h`
          : `${remainingMinutes}m`}
      </Typography>
    </RingGauge>
  );
}
