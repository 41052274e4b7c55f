import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import { textStyles, type Colors, type TextVariant, type ToneName } from '@/theme';

import { getTextDirectionStyle } from './textDirection';

export type TextTone = 'primary' | 'secondary' | ToneName;

export function getTextColor(colors: Colors, tone: TextTone): string {
  if (tone === 'primary') return colors.text;
  if (tone === 'secondary') return colors.textSecondary;
  return colors[tone].base;
}

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** Overrides `tone`. */
  color?: string;
  isCentered?: boolean;
}

export function Typography({
  variant = 'body',
  tone = 'primary',
  color,
  isCentered = false,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      {...textProps}
      style={[
        styles[variant],
        { color: color ?? getTextColor(colors, tone) },
        getTextDirectionStyle(textProps.children),
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ ...textStyles, centered: { textAlign: 'center' } });
