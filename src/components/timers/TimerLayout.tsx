import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, ToastStrip, Typography, type IconName } from '@/components/ui';
import type { PaletteColor } from '@/domain/palette';
import type { Timer } from '@/domain/timers/timer';
import { useIsShortWindow } from '@/hooks/layout/useIsShortWindow';
import { darkColors, radii, sceneColors, spacing, tideColors } from '@/theme';

import { CountdownDigits } from './CountdownDigits';
import { PhaseSegments } from './PhaseSegments';
import { Tide } from './Tide';

interface TimerLayoutProps {
  timer: Timer;
  icon: IconName;
  color: PaletteColor;
  header: ReactNode;
  title: string;
  subtitle: string;
  /** Stay in view while large text makes the rest scroll. */
  controls: ReactNode;
  /** The cards above the controls. */
  children: ReactNode;
}

export function TimerLayout({
  timer,
  icon,
  color,
  header,
  title,
  subtitle,
  controls,
  children,
}: TimerLayoutProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isShort = useIsShortWindow();
  const { sky, water } = tideColors[color];
  const badgeSize = isShort ? 48 : 72;
  return (
    <LinearGradient colors={sky} style={[styles.screen, { paddingTop: top + spacing.sm }]}>
      {isFocused && <StatusBar style="light" />}
      <Tide countdown={timer} color={water} />
      {header}
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingTop: isShort ? spacing.xs : spacing.xxl }]}
      >
        <View style={styles.clock}>
          <View
            style={[
              styles.badge,
              { width: badgeSize, height: badgeSize, backgroundColor: darkColors[color].base },
            ]}
          >
            <Icon name={icon} size={badgeSize / 2} color={sky[1]} />
          </View>
          <Typography
            variant={isShort ? 'title' : 'display'}
            color={sceneColors.text}
            role="heading"
            aria-live="polite"
            isCentered
            numberOfLines={2}
          >
            {title}
          </Typography>
          <CountdownDigits countdown={timer} />
          <Typography variant="calloutStrong" color={sceneColors.text} aria-live="polite" isCentered>
            {subtitle}
          </Typography>
          <PhaseSegments countdown={timer} kind={timer.kind === 'routine' ? 'step' : 'focus'} />
        </View>
        <View>
          <ToastStrip style={styles.toastStrip} />
          <View style={styles.cards}>{children}</View>
        </View>
      </ScrollView>
      <View
        style={[
          styles.controls,
          { paddingTop: isShort ? spacing.md : spacing.xl, paddingBottom: bottom + spacing.md },
        ]}
      >
        {controls}
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  clock: { gap: spacing.xs },
  badge: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  // Only the clock is above it, and the tide stays visible.
  toastStrip: { paddingHorizontal: 0, backgroundColor: 'transparent' },
  cards: { gap: spacing.sm },
  controls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
  },
});
