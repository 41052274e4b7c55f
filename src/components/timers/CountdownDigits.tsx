import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Typography } from '@/components/ui';
import { getCountdownPosition, isPaused, SECOND_MS } from '@/domain/timers/countdown';
import { formatCountdown, formatSpokenCountdown } from '@/domain/timers/formatting';
import type { Countdown } from '@/domain/timers/timer';
import { useCountdownValue } from '@/hooks/timers/useCountdownValue';
import { sceneColors } from '@/theme';

const MAX_FONT_SIZE = 92;
const MAX_WINDOW_HEIGHT_FRACTION = 0.11;
const LINE_HEIGHT_RATIO = 1.2;
/** A character's width in ems, with its share of the screen's margins. */
const CHARACTER_WIDTH_RATIO = 0.66;
const PAUSED_OPACITY = 0.7;

export function CountdownDigits({ countdown }: { countdown: Countdown }): ReactElement {
  const { width, height } = useWindowDimensions();
  const remainingSeconds = useCountdownValue(countdown, (now) =>
    Math.ceil(getCountdownPosition(countdown, now).remainingMs / SECOND_MS),
  );
  const digits = formatCountdown(remainingSeconds);
  const fontSize = Math.min(
    MAX_FONT_SIZE,
    height * MAX_WINDOW_HEIGHT_FRACTION,
    width / (digits.length * CHARACTER_WIDTH_RATIO),
  );
  return (
    <View accessible role="timer" accessibilityLabel={formatSpokenCountdown(remainingSeconds)}>
      <Typography
        variant="timer"
        color={sceneColors.text}
        isCentered
        allowFontScaling={false}
        style={{
          fontSize,
          lineHeight: fontSize * LINE_HEIGHT_RATIO,
          opacity: isPaused(countdown) ? PAUSED_OPACITY : 1,
        }}
      >
        {digits}
      </Typography>
    </View>
  );
}
