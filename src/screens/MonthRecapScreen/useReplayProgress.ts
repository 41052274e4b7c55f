import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/theme';
import { clamp } from '@/utils/clamp';

/** Lets the screen slide in first. */
const START_DELAY_MS = 400;
const MAX_REPLAY_DURATION_MS = 4500;

/** Calls `onFrame` on each frame with the elapsed fraction of `durationMs`. Returns a function that cancels the loop. */
function startFrameLoop(durationMs: number, onFrame: (fraction: number) => void): () => void {
  let startTime: number | undefined;
  let frameId = requestAnimationFrame(function advanceFrame(frameTime) {
    startTime ??= frameTime + START_DELAY_MS;
    const fraction = clamp((frameTime - startTime) / durationMs, 0, 1);
    onFrame(fraction);
    if (fraction < 1) frameId = requestAnimationFrame(advanceFrame);
  });
  return () => cancelAnimationFrame(frameId);
}

/** Runs from 0 to `dayCount` once after mounting. With reduced motion it starts at `dayCount`. */
export function useReplayProgress(dayCount: number): number {
  const isMotionReduced = useReducedMotion();
  const [fraction, setFraction] = useState(0);

  useEffect(() => {
    if (isMotionReduced) return;
    const durationMs = Math.min(dayCount * MOTION_DURATION_MS, MAX_REPLAY_DURATION_MS);
    return startFrameLoop(durationMs, setFraction);
  }, [dayCount, isMotionReduced]);

  return isMotionReduced ? dayCount : fraction * dayCount;
}
