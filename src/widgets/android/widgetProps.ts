import type { ClickActionProps, FlexWidgetStyle } from 'react-native-android-widget';

import { radii, spacing } from '@/theme';

import type { WidgetPalette } from '../widgetPalette';

export function getLinkProps(uri: string, accessibilityLabel: string): ClickActionProps {
  return { clickAction: 'OPEN_URI', clickActionData: { uri }, accessibilityLabel };
}

export function getFrameStyle({ gradientStart, gradientEnd }: WidgetPalette): FlexWidgetStyle {
  return {
    width: 'match_parent',
    height: 'match_parent',
    padding: spacing.sm,
    borderRadius: radii.lg,
    backgroundGradient: { from: gradientStart, to: gradientEnd, orientation: 'TOP_BOTTOM' },
  };
}
