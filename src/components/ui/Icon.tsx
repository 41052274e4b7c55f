import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useColors } from '@/context/ThemeContext';

import { getTextColor, type TextTone } from './Typography';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** Overrides `tone`. */
  color?: string;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 20, tone = 'primary', color }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={color ?? getTextColor(colors, tone)} aria-hidden />;
}
