import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { PressableArea } from './PressableArea';
import { Typography } from './Typography';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** True inside a card or sheet, false on the gradient. */
  isOnSurface?: boolean;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  isOnSurface = false,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={[styles.control, isOnSurface && styles.controlOnSurface]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableArea
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Typography
                variant="calloutStrong"
                tone={isSelected ? 'accent' : 'secondary'}
                isCentered
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {option.label}
              </Typography>
            </View>
          </PressableArea>
        );
      })}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  control: { flexDirection: 'row', borderRadius: radii.xl, backgroundColor: colors.surfaceTranslucent },
  controlOnSurface: { backgroundColor: colors.surfaceSunken },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: spacing.xs },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: radii.xl },
  selectedSegment: { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
