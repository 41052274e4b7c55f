import { useEffect, useId, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useColors } from '@/context/ThemeContext';
import { useToastStore } from '@/context/ToastContext';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { MIN_TOUCH_SIZE, MOTION_DURATION_MS, radii, spacing, TOAST_HEIGHT } from '@/theme';

import { PressableArea } from './PressableArea';
import { Typography } from './Typography';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;

/** Draws the current toast above the keyboard and the bottom controls, or in the space that a sheet leaves at the top. */
export function ToastHost({ isOverSheet = false }: { isOverSheet?: boolean }): ReactElement | null {
  const styles = useStyles();
  const { inverse } = useColors();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  const store = useToastStore();
  const hostId = useId();
  const toast = useStore(store, (state) => (state.hostIds.at(-1) === hostId ? state.toast : null));
  const bottomInset = useStore(store, (state) =>
    Math.max(
      Math.max(insets.bottom, keyboardHeight) + spacing.sm,
      ...Object.values(state.bottomInsets).map(({ fromWindowBottom, fromKeyboardTop }) =>
        keyboardHeight > 0 ? keyboardHeight + fromKeyboardTop : fromWindowBottom,
      ),
    ),
  );

  useEffect(() => {
    store.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
    return () => store.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
  }, [store, hostId]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timeout = setTimeout(() => store.setState({ toast: null }), durationMs);
    return () => clearTimeout(timeout);
  }, [store, toast]);

  if (!toast) return null;
  const { message, action } = toast;
  const position = isOverSheet ? { top: insets.top } : { bottom: bottomInset };
  return (
    <View testID="toast" style={[styles.anchor, position]}>
      <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.toast}>
        <PressableArea
          accessibilityLabel="Hide message"
          accessibilityHint={message}
          onPress={() => store.setState({ toast: null })}
          style={styles.message}
        >
          <Typography variant="callout" color={inverse.text} numberOfLines={3}>
            {message}
          </Typography>
        </PressableArea>
        {action && (
          <PressableArea
            accessibilityLabel={action.label}
            onPress={() => {
              store.setState({ toast: null });
              action.onPress();
            }}
            style={styles.action}
          >
            <Typography variant="calloutStrong" color={inverse.accent}>
              {action.label}
            </Typography>
          </PressableArea>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  anchor: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOAST_HEIGHT,
    paddingLeft: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.inverse.surface,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  message: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
  },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
