import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from '@/components/ui';
import { useColors, useIsDarkScheme } from '@/context/ThemeContext';
import type { PaletteColor } from '@/domain/palette';

interface TimerCardProps extends ViewProps {
  /** The tide's colour. */
  color: PaletteColor;
}

/** A row on the tide. In the dark scheme it takes the tide's hue, with which the teal surface would clash. */
export function TimerCard({ color, style, ...viewProps }: TimerCardProps): ReactElement {
  const colors = useColors();
  const backgroundColor = useIsDarkScheme() ? colors[color].tint : colors.surface;
  return <Card {...viewProps} style={[styles.card, { backgroundColor }, style]} />;
}

const styles = StyleSheet.create({ card: { flexDirection: 'row', alignItems: 'center', borderWidth: 0 } });
