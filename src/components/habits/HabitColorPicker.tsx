import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, PressableArea, Typography } from '@/components/ui';
import { useIsDarkScheme } from '@/context/ThemeContext';
import { PALETTE_COLORS } from '@/domain/palette';
import { radii, spacing } from '@/theme';
import { getHabitTone } from '@/theme/habitColors';

interface HabitColorPickerProps {
  value: string;
  onChange: (color: string) => void;
}

export function HabitColorPicker({ value, onChange }: HabitColorPickerProps): ReactElement {
  const isDarkScheme = useIsDarkScheme();
  return (
    <View style={styles.field}>
      <Typography variant="captionStrong" tone="secondary" aria-hidden>
        Colour
      </Typography>
      <View role="radiogroup" accessibilityLabel="Colour" style={styles.options}>
        {PALETTE_COLORS.map((color) => {
          const { base, tint, onBase } = getHabitTone(color, isDarkScheme);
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
