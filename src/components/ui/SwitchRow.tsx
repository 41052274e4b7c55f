import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useColors } from '@/context/ThemeContext';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { MOTION_DURATION_MS, radii, type ToneName } from '@/theme';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { PressableArea } from './PressableArea';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: ToneName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, which gives it a full-width touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const indicator = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: isOn ? colors.accent.onBase : colors.textSecondary,
            transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
            transitionProperty: 'transform',
            transitionDuration: MOTION_DURATION_MS,
          },
        ]}
      />
    </View>
  );
  return (
    <PressableArea
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!isOn)}
    >
      <ListRow {...rowProps} trailing={indicator} />
    </PressableArea>
  );
}

const useStyles = createUseStyles((colors) => ({
  track: { width: 50, padding: 5, borderRadius: radii.pill, backgroundColor: colors.track },
  trackOn: { backgroundColor: colors.accent.base },
  thumb: { width: 20, height: 20, borderRadius: radii.pill },
}));
