import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { Route } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Icon, PressableArea, Typography, type IconName } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { useIsNarrowWindow } from '@/hooks/layout/useIsNarrowWindow';
import { TAB_BAR_HEIGHT, useTabBarOffset } from '@/hooks/layout/useTabBarInset';
import { COMPACT_FONT_SCALE_LIMIT, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import { AddButton } from './AddButton';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, { selected: IconName; unselected: IconName }> = {
  Today: { selected: 'sunny', unselected: 'sunny-outline' },
  Plan: { selected: 'create', unselected: 'create-outline' },
  Routines: { selected: 'repeat', unselected: 'repeat-outline' },
  Habits: { selected: 'checkmark-circle', unselected: 'checkmark-circle-outline' },
  Insights: { selected: 'stats-chart', unselected: 'stats-chart-outline' },
};

interface TabButtonProps {
  navigation: BottomTabBarProps['navigation'];
  route: Route<string>;
  isSelected: boolean;
}

function TabButton({ navigation, route, isSelected }: TabButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const isNarrow = useIsNarrowWindow();
  const icons = TAB_ICONS[route.name as keyof TabParams];
  return (
    <PressableArea
      role="tab"
      aria-selected={isSelected}
      accessibilityLabel={route.name}
      // A second tap clears the params, which returns the tab to today.
      onPress={() => navigation.navigate(route.name, isSelected ? undefined : route.params)}
      style={styles.tab}
    >
      <View style={[styles.iconField, isSelected && styles.selectedIconField]}>
        <Icon
          name={isSelected ? icons.selected : icons.unselected}
          color={isSelected ? colors.accent.onBase : colors.textSecondary}
        />
      </View>
      <Typography
        variant={isSelected ? 'microStrong' : 'micro'}
        tone={isSelected ? 'primary' : 'secondary'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={isNarrow ? 1 : COMPACT_FONT_SCALE_LIMIT}
      >
        {route.name}
      </Typography>
    </PressableArea>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const bottom = useTabBarOffset();
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={[styles.row, isNarrow && styles.narrowRow, { bottom }]}>
      <Card isFloating role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            navigation={navigation}
            route={route}
            isSelected={index === state.index}
          />
        ))}
      </Card>
      <AddButton route={state.routes[state.index]} />
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  row: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  narrowRow: { left: spacing.xs + 2, right: spacing.xs + 2, gap: spacing.xs },
  bar: {
    flex: 1,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    paddingVertical: 0,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  // Sized by its label, so that the longest one fits on a narrow phone.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  iconField: {
    width: 34,
    height: 34,
    borderRadius: radii.pill,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedIconField: { backgroundColor: colors.accent.base },
}));
