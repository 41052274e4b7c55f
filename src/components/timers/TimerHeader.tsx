import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, PressableArea, Typography, type IconName } from '@/components/ui';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii, sceneColors, spacing } from '@/theme';

interface HeaderAction {
  icon: IconName;
  accessibilityLabel: string;
  onPress: () => void;
}

function HeaderButton({ icon, ...pressableProps }: HeaderAction): ReactElement {
  return (
    <PressableArea {...pressableProps} style={styles.button}>
      <Icon name={icon} size={22} color={sceneColors.text} />
    </PressableArea>
  );
}

export function TimerHeaderText({ children }: { children: string }): ReactElement {
  return (
    <Typography
      variant="calloutStrong"
      color={sceneColors.text}
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      style={styles.text}
    >
      {children}
    </Typography>
  );
}

export function TimerHeader({
  action,
  children,
}: {
  action: HeaderAction;
  children: ReactNode;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <HeaderButton icon="chevron-down" accessibilityLabel="Minimise" onPress={() => navigation.goBack()} />
      <View style={styles.center}>{children}</View>
      <HeaderButton {...action} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter },
  center: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  text: { flexShrink: 1 },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: sceneColors.control,
  },
});
