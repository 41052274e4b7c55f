import { useEffect, useId, type ReactElement } from 'react';
import { AccessibilityInfo, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { useColors } from '@/context/ThemeContext';
import { useToastStore, type ToastLayer } from '@/context/ToastContext';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { MIN_TOUCH_SIZE, radii, spacing, TOAST_HEIGHT } from '@/theme';

import { EnteringView } from './EnteringView';
import { PressableArea } from './PressableArea';
import { Typography } from './Typography';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 8000;
const FADE_IN = { from: { opacity: 0 }, to: { opacity: 1 } };

interface ToastHostProps {
  layer: ToastLayer;
  /** For the view around the toast, which is mounted only while this host draws one. */
  style?: StyleProp<ViewStyle>;
}

/** Draws the current toast, unless a host with a higher `layer` or a newer one is mounted. */
export function ToastHost({ layer, style }: ToastHostProps): ReactElement | null {
  const styles = useStyles();
  const { inverse } = useColors();
  const store = useToastStore();
  const id = useId();
  const toast = useStore(store, (state) => (state.hosts.at(-1)?.id === id ? state.toast : null));

  useEffect(() => store.getState().addHost({ id, layer }), [store, id, layer]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timeout = setTimeout(() => store.setState({ toast: null }), durationMs);
    return () => clearTimeout(timeout);
  }, [store, toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View testID="toast" style={[styles.host, style]}>
      <EnteringView keyframes={FADE_IN} style={styles.toast}>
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
      </EnteringView>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  host: { paddingHorizontal: spacing.gutter },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOAST_HEIGHT,
    paddingLeft: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.inverse.surface,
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
