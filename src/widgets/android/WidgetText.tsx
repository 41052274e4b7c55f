'use no memo';

import type { ReactElement } from 'react';
import { TextWidget, type HexColor } from 'react-native-android-widget';

import { isRightToLeft } from '@/domain/text/isRightToLeft';
import { textStyles, type TextVariant } from '@/theme';

interface WidgetTextProps {
  text: string;
  variant: TextVariant;
  color: HexColor;
  maxLines?: number;
}

export function WidgetText({ text, variant, color, maxLines = 1 }: WidgetTextProps): ReactElement {
  const { fontFamily, fontSize } = textStyles[variant];
  // A TextView is as wide as its text by default, which leaves no room to align it.
  const directionStyle = isRightToLeft(text) ? ({ width: 'match_parent', textAlign: 'right' } as const) : {};
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      style={{ fontFamily, fontSize, color, ...directionStyle }}
    />
  );
}
