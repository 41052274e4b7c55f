import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '@/context/ThemeContext';
import { toggleDay, WEEKDAYS } from '@/domain/routines/routineDays';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii, type ToneName } from '@/theme';

import { PressableArea } from './PressableArea';
import { Typography } from './Typography';

interface WeekdayPickerProps {
  /** 0 is Sunday. */
  days: readonly number[];
  tone: ToneName;
  onChange: (days: number[]) => void;
}

export function WeekdayPicker({ days, tone, onChange }: WeekdayPickerProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.days}>
      {WEEKDAYS.map(({ day, name }) => {
        const isSelected = days.includes(day);
        return (
          <PressableArea
            key={day}
            role="checkbox"
            aria-checked={isSelected}
            accessibilityLabel={name}
            onPress={() => onChange(toggleDay(days, day))}
            style={styles.target}
          >
            <View style={[styles.day, isSelected && { backgroundColor: colors[tone].base }]}>
              <Typography
                variant="calloutStrong"
                color={isSelected ? colors[tone].onBase : colors.textSecondary}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              >
                {name.charAt(0)}
              </Typography>
            </View>
          </PressableArea>
        );
      })}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  // On a narrow phone the row extends into its parent's padding, so that each day keeps a full touch target.
  days: {
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    minWidth: WEEKDAYS.length * MIN_TOUCH_SIZE,
  },
  target: { flex: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  day: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceSunken,
  },
}));
