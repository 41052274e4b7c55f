import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import { MIN_TOUCH_SIZE, radii } from '@/theme';

import { EnteringView } from './EnteringView';
import { Icon } from './Icon';
import { PressableArea } from './PressableArea';

const ZOOM_IN = { from: { transform: [{ scale: 0 }] }, to: { transform: [{ scale: 1 }] } };

interface CheckMarkProps {
  isChecked: boolean;
  /** The drawn diameter; a CheckCircle's touch target is always 44 pt. */
  size?: number;
  /** Colours the outline and the fill. */
  color?: string;
}

interface CheckCircleProps extends CheckMarkProps {
  onToggle: () => void;
  accessibilityLabel: string;
  isDisabled?: boolean;
  /** False ignores the second tap of a double tap, for a check that then stands for another item. */
  isRepeatable?: boolean;
}

/** The drawing alone, for a row that is itself the checkbox. */
export function CheckMark({ isChecked, size = 24, color }: CheckMarkProps): ReactElement {
  const colors = useColors();
  // A mark that mounts checked does not animate.
  const [wasUnchecked, setWasUnchecked] = useState(!isChecked);
  if (!isChecked && !wasUnchecked) setWasUnchecked(true);
  const borderColor = color ?? (isChecked ? colors.accent.base : colors.textSecondary);
  const backgroundColor = isChecked ? borderColor : 'transparent';
  const icon = <Icon name="checkmark" size={Math.round(size * 0.65)} color={colors.accent.onBase} />;
  return (
    <View style={[styles.circle, { width: size, height: size, borderColor, backgroundColor }]}>
      {isChecked && (wasUnchecked ? <EnteringView keyframes={ZOOM_IN}>{icon}</EnteringView> : icon)}
    </View>
  );
}

export function CheckCircle({
  onToggle,
  accessibilityLabel,
  isDisabled = false,
  isRepeatable,
  ...markProps
}: CheckCircleProps): ReactElement {
  return (
    <PressableArea
      role="checkbox"
      aria-checked={markProps.isChecked}
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onToggle}
      style={styles.target}
    >
      <CheckMark {...markProps} />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  target: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  circle: { borderWidth: 2, borderRadius: radii.pill, alignItems: 'center', justifyContent: 'center' },
});
