import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Icon, PressableArea, Typography, type IconName } from '@/components/ui';
import { useColors } from '@/context/ThemeContext';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { TAB_BAR_HEIGHT, useTabBarInset, useTabBarOffset } from '@/hooks/layout/useTabBarInset';
import { useToastBottomInset } from '@/hooks/layout/useToastBottomInset';
import { COMPACT_FONT_SCALE_LIMIT, radii, spacing } from '@/theme';

import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, { selected: IconName; unselected: IconName }> = {
  Today: { selected: 'sunny', unselected: 'sunny-outline' },
  Plan: { selected: 'create', unselected: 'create-outline' },
  Routines: { selected: 'repeat', unselected: 'repeat-outline' },
  Habits: { selected: 'checkmark-circle', unselected: 'checkmark-circle-outline' },
  Insights: { selected: 'stats-chart', unselected: 'stats-chart-outline' },
};

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const bottom = useTabBarOffset();
  useToastBottomInset(useTabBarInset());
  return (
    <Card isFloating role="tablist" style={[styles.bar, { bottom }]}>
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icons = TAB_ICONS[route.name as keyof TabParams];
        return (
          <PressableArea
            key={route.key}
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
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {route.name}
            </Typography>
          </PressableArea>
        );
      })}
    </Card>
  );
}

const useStyles = createUseStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    paddingVertical: 0,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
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
