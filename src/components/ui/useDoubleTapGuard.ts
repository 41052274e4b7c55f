import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;
const DOUBLE_TAP_RADIUS = 16;

/** Shared by all controls, because the second tap lands on a different one. */
let lastTap = { controlKey: '', pageX: 0, pageY: 0, timestamp: -Infinity };

interface DoubleTapGuard {
  recordTap: (event: GestureResponderEvent) => void;
  /** True once after the second tap of a double tap that began on another control. */
  consumeUnintendedTap: () => boolean;
}

/** A press can move another control under the finger, such as a toast's Undo or the next row's Drop. */
export function useDoubleTapGuard(controlKey: string): DoubleTapGuard {
  const isUnintendedTapRef = useRef(false);
  return {
    recordTap({ nativeEvent: { pageX, pageY, timestamp } }) {
      isUnintendedTapRef.current =
        controlKey !== lastTap.controlKey &&
        timestamp - lastTap.timestamp < DOUBLE_TAP_INTERVAL_MS &&
        Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < DOUBLE_TAP_RADIUS;
      lastTap = { controlKey, pageX, pageY, timestamp };
    },
    consumeUnintendedTap() {
      const isUnintendedTap = isUnintendedTapRef.current;
      isUnintendedTapRef.current = false;
      return isUnintendedTap;
    },
  };
}
