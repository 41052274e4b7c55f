import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import { PALETTE_COLORS } from '@/domain/palette';
import { radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { PressableArea } from './PressableArea';
import { Typography } from './Typography';

interface ColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.field}>
      <Typography variant="captionStrong" tone="secondary" aria-hidden>
        Colour
      </Typography>
      <View role="radiogroup" accessibilityLabel="Colour" style={styles.options}>
        {PALETTE_COLORS.map((color) => {
          const { base, tint, onBase } = colors[color];
          const isSelected = color === value;
          return (
            <View key={color} style={styles.option}>
              <PressableArea
                role="radio"
                aria-checked={isSelected}
                accessibilityLabel={color}
                onPress={() => onChange(color)}
                style={[styles.target, { backgroundColor: tint, borderColor: isSelected ? base : tint }]}
              >
                <View style={[styles.swatch, { backgroundColor: base }]}>
                  {isSelected && <Icon name="checkmark" size={18} color={onBase} />}
                </View>
              </PressableArea>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  options: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  option: { width: '25%', padding: spacing.xs },
  target: {
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.md,
  },
  swatch: { width: 26, height: 26, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
