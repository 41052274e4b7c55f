import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';

import { useServices } from '@/context/ServicesContext';
import type { Instant } from '@/contracts/records';
import { MINUTE_MS } from '@/domain/dates/wallClock';
import { useOnForeground } from '@/hooks/device/useOnForeground';

/** A shorter visit to another screen keeps the scroll position. */
const MIN_BLUR_DURATION_MS = 15 * MINUTE_MS;

/** When the user last returned to this screen, from the background or after a long time on another screen. */
export function useResumeTimestamp(): Instant | undefined {
  const { clock } = useServices();
  const [resumedAt, setResumedAt] = useState<Instant>();
  const blurredAtRef = useRef(0);

  // A preloaded screen is hidden from its mount.
  useEffect(() => {
    blurredAtRef.current = clock.getNow();
  }, [clock]);
  useOnForeground(() => setResumedAt(clock.getNow()));
  useFocusEffect(
    useCallback(() => {
      if (clock.getNow() - blurredAtRef.current >= MIN_BLUR_DURATION_MS) setResumedAt(clock.getNow());
      return () => {
        blurredAtRef.current = clock.getNow();
      };
    }, [clock]),
  );
  return resumedAt;
}
