import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import { MIN_TOUCH_SIZE, radii } from '@/theme';

import { Icon } from './Icon';
import { PressableArea } from './PressableArea';

interface CheckCircleProps {
  isChecked: boolean;
  onToggle: () => void;
  accessibilityLabel: string;
  /** The drawn diameter; the touch target is always 44 pt. */
  size?: number;
  /** Colours the outline and the fill. */
  color?: string;
  isDisabled?: boolean;
}

export function CheckCircle({
  isChecked,
  onToggle,
  accessibilityLabel,
  size = 24,
  color,
  isDisabled = false,
}: CheckCircleProps): ReactElement {
  const colors = useColors();
  const borderColor = color ?? (isChecked ? colors.accent.base : colors.textSecondary);
  const backgroundColor = isChecked ? borderColor : 'transparent';
  return (
    <PressableArea
      role="checkbox"
      aria-checked={isChecked}
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={onToggle}
      style={styles.target}
    >
      <View style={[styles.circle, { width: size, height: size, borderColor, backgroundColor }]}>
        {isChecked && <Icon name="checkmark" size={Math.round(size * 0.65)} color={colors.accent.onBase} />}
      </View>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: { borderWidth: 2, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
