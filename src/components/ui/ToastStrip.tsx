import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import type { ToastLayer } from '@/context/ToastContext';
import { spacing, TOAST_CLEARANCE } from '@/theme';

import { ToastHost } from './ToastHost';

interface ToastStripProps {
  layer?: ToastLayer;
  /** The space under the toast, for the tab bar, the keyboard or the home indicator. */
  bottomInset?: number;
  style?: StyleProp<ViewStyle>;
}

/**
 * An opaque strip between the scrolling area and a dock, which holds the toast while its screen is focused.
 * The negative margin equals the padding at the end of each list, so showing or hiding a toast moves no
 * control. A taller toast takes the difference from the scrolling area.
 */
export function ToastStrip({ layer = 'dock', bottomInset = 0, style }: ToastStripProps): ReactElement | null {
  const { background } = useColors();
  if (!useIsFocused()) return null;
  const reservedHeight = TOAST_CLEARANCE + bottomInset;
  const stripStyle = {
    minHeight: reservedHeight,
    marginTop: -reservedHeight,
    paddingTop: spacing.sm,
    paddingBottom: bottomInset + spacing.sm,
    backgroundColor: background,
  };
  return <ToastHost layer={layer} style={[stripStyle, style]} />;
}
