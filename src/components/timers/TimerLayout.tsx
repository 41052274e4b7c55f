import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, StackHeader, Typography } from '@/components/ui';
import { useIsShortWindow } from '@/hooks/layout/useIsShortWindow';
import { useToastBottomInset } from '@/hooks/layout/useToastBottomInset';
import { spacing } from '@/theme';

interface TimerLayoutProps {
  headerTitle: string;
  headerAction: ReactNode;
  title: string;
  subtitle: string;
  /** Stay in view while large text makes the rest scroll. */
  controls: ReactNode;
  children: ReactNode;
}

export function TimerLayout({
  headerTitle,
  headerAction,
  title,
  subtitle,
  controls,
  children,
}: TimerLayoutProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const isShort = useIsShortWindow();
  const [controlsHeight, setControlsHeight] = useState(0);
  useToastBottomInset(controlsHeight);
  return (
    <Screen>
      <StackHeader title={headerTitle} backButton="minimize">
        {headerAction}
      </StackHeader>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { gap: isShort ? spacing.md : spacing.xl }]}
      >
        <View aria-live="polite" style={styles.heading}>
          <Typography variant={isShort ? 'title' : 'display'} isCentered numberOfLines={2}>
            {title}
          </Typography>
          <Typography variant="callout" tone="secondary" isCentered>
            {subtitle}
          </Typography>
        </View>
        {children}
      </ScrollView>
      <View
        onLayout={(event) => setControlsHeight(event.nativeEvent.layout.height)}
        style={[styles.controls, { paddingBottom: bottom + (isShort ? spacing.md : spacing.xl) }]}
      >
        {controls}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.gutter },
  heading: { gap: spacing.xs },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
});
