import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { MOTION_DURATION_MS, radii, spacing, TOAST_HEIGHT } from '@/theme';

import { IconButton } from './IconButton';
import { PressableArea } from './PressableArea';
import { ToastHost } from './ToastHost';
import { Typography } from './Typography';

interface TitleProps {
  title: string;
  subtitle?: string;
}

/** `header` replaces the title row, and needs its own close button. */
export type SheetProps = (TitleProps | { header: ReactNode }) & {
  /** Called by the close button, the scrim, Android's back button and navigation. If undefined, none closes it. */
  onClose: (() => void) | undefined;
  children: ReactNode;
  /** Stays in view under the scrolling content. */
  footer?: ReactNode;
  /** For a virtualized list, which cannot be nested in a ScrollView. `children` then get no padding. */
  hasOwnScrollView?: boolean;
};

function TitleRow({ title, subtitle, onClose }: TitleProps & Pick<SheetProps, 'onClose'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.headerText}>
        <Typography variant="title" role="heading" numberOfLines={3}>
          {title}
        </Typography>
        {subtitle !== undefined && (
          <Typography variant="caption" tone="secondary">
            {subtitle}
          </Typography>
        )}
      </View>
      {onClose && <IconButton icon="close" variant="sunken" accessibilityLabel="Close" onPress={onClose} />}
    </View>
  );
}

/** The scrim and the surface of one sheet. */
export function SheetPanel({
  onClose,
  children,
  footer,
  hasOwnScrollView,
  ...headerProps
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <>
      <Animated.View
        entering={FadeIn.duration(MOTION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      >
        <PressableArea
          accessibilityLabel="Dismiss"
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        aria-modal
        style={[styles.frame, { paddingTop: insets.top }]}
      >
        <View style={styles.toastArea}>
          <ToastHost layer="sheet" />
        </View>
        <Animated.View
          onAccessibilityEscape={onClose}
          entering={FadeInDown.duration(MOTION_DURATION_MS)}
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {'header' in headerProps ? headerProps.header : <TitleRow {...headerProps} onClose={onClose} />}
          {hasOwnScrollView ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.scroll}
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = createUseStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'space-between' },
  // Reserved without a toast too, so that a tall sheet keeps its size.
  toastArea: { minHeight: TOAST_HEIGHT, pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.lg,
  },
  headerText: { flex: 1, paddingTop: spacing.sm },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
  footer: { gap: spacing.sm, paddingTop: spacing.lg, paddingHorizontal: spacing.gutter },
}));
