import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import type { ToneName } from '@/theme';

import { getBoxRadius } from './useSurfaceStyle';

interface BoxOutlineProps {
  tone: ToneName;
  height: number;
  variant: 'solid' | 'dashed' | 'event';
}

/** Fills its parent. It is not the parent's own border, which would move the content. */
export function BoxOutline({ tone, height, variant }: BoxOutlineProps): ReactElement {
  const { base } = useColors()[tone];
  const borderRadius = getBoxRadius(height);
  const outline = <View style={[styles.fill, styles[variant], { borderRadius, borderColor: base }]} />;
  if (variant !== 'event') return outline;
  return (
    <View style={[styles.fill, styles.clip, { borderRadius }]}>
      <View style={[styles.eventEdge, { backgroundColor: base }]} />
      {outline}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { position: 'absolute', top: 0, bottom: 0, left: 0, right: 0, pointerEvents: 'none' },
  clip: { overflow: 'hidden' },
  solid: { borderWidth: 2 },
  dashed: { borderWidth: 1.5, borderStyle: 'dashed' },
  event: { borderWidth: 1, opacity: 0.35 },
  eventEdge: { position: 'absolute', top: 0, bottom: 0, width: 4 },
});
