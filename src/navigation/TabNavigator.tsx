import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useDeferredValue, type ReactElement } from 'react';

import { useIsHistoryLoaded } from '@/hooks/store/useRecords';
import { HabitsScreen } from '@/screens/HabitsScreen/HabitsScreen';
import { InsightsScreen } from '@/screens/InsightsScreen/InsightsScreen';
import { PlanScreen } from '@/screens/PlanScreen/PlanScreen';
import { RoutinesScreen } from '@/screens/RoutinesScreen/RoutinesScreen';
import { TodayScreen } from '@/screens/TodayScreen/TodayScreen';

import { renderScreenLayout } from './renderScreenLayout';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  // Plan mounts behind Today once the launch is over. The deferred render yields to any touch.
  const isPlanPreloaded = useDeferredValue(useIsHistoryLoaded(), false);
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Plan" getComponent={() => PlanScreen} options={{ lazy: !isPlanPreloaded }} />
      <Tabs.Screen name="Routines" getComponent={() => RoutinesScreen} />
      <Tabs.Screen name="Habits" getComponent={() => HabitsScreen} />
      <Tabs.Screen name="Insights" getComponent={() => InsightsScreen} />
    </Tabs.Navigator>
  );
}
