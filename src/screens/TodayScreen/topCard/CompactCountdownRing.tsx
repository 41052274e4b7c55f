import type { ReactElement } from 'react';

import { RingGauge, Typography } from '@/components/ui';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import type { Countdown, Phase } from '@/domain/timers/timer';
import { useRemainingMinutes } from '@/hooks/timers/useCountdownValue';
import type { ToneName } from '@/theme';

import { CARD_CIRCLE_SIZE } from './CardLayout';
import { useCardColors } from './useCardColors';

/** Three digits do not fit inside the ring. */
const MAX_SHOWN_MINUTES = 99;

/** Shows whole minutes, so it re-renders once a minute. */
export function CompactCountdownRing({
  countdown,
  phase,
  tone,
}: {
  countdown: Countdown;
  phase: Phase;
  tone: ToneName;
}): ReactElement {
  const { accent, text } = useCardColors(tone);
  const remainingMinutes = useRemainingMinutes(countdown);
  const fraction = (remainingMinutes * MINUTE_MS) / phase.durationMs;
  return (
    <RingGauge fraction={fraction} size={CARD_CIRCLE_SIZE} strokeWidth={4} color={accent}>
      <Typography variant="captionStrong" color={text} allowFontScaling={false}>
        {remainingMinutes > MAX_SHOWN_MINUTES
          ? `${Math.round(remainingMinutes / 60)}h`
          : `${remainingMinutes}m`}
      </Typography>
    </RingGauge>
  );
}
