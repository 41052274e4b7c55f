import { createStackNavigator, TransitionPresets } from '@react-navigation/stack';
import { useState, type ReactElement } from 'react';

import { SwipeBackContext } from '@/context/ScreenActivityContext';
import { BlockListScreen } from '@/screens/BlockListScreen/BlockListScreen';
import { CalendarSettingsScreen } from '@/screens/CalendarSettingsScreen/CalendarSettingsScreen';
import { CaptureScreen } from '@/screens/CaptureScreen/CaptureScreen';
import { FocusSessionScreen } from '@/screens/FocusSessionScreen/FocusSessionScreen';
import { FocusSetupScreen } from '@/screens/FocusSetupScreen/FocusSetupScreen';
import { HabitDetailScreen } from '@/screens/HabitDetailScreen/HabitDetailScreen';
import { LaterScreen } from '@/screens/LaterScreen/LaterScreen';
import { LegalScreen } from '@/screens/LegalScreen/LegalScreen';
import { MonthRecapScreen } from '@/screens/MonthRecapScreen/MonthRecapScreen';
import { PaywallScreen } from '@/screens/PaywallScreen/PaywallScreen';
import { RecentlyDeletedScreen } from '@/screens/RecentlyDeletedScreen/RecentlyDeletedScreen';
import { ReflectionsScreen } from '@/screens/ReflectionsScreen/ReflectionsScreen';
import { RetrospectScreen } from '@/screens/RetrospectScreen/RetrospectScreen';
import { RoutineEditorScreen } from '@/screens/RoutineEditorScreen/RoutineEditorScreen';
import { RoutineRunnerScreen } from '@/screens/RoutineRunnerScreen/RoutineRunnerScreen';
import { SearchScreen } from '@/screens/SearchScreen/SearchScreen';
import { SettingsScreen } from '@/screens/SettingsScreen/SettingsScreen';
import { SignInScreen } from '@/screens/SignInScreen/SignInScreen';
import { SyncSettingsScreen } from '@/screens/SyncSettingsScreen/SyncSettingsScreen';
import { UnfinishedTasksScreen } from '@/screens/UnfinishedTasksScreen/UnfinishedTasksScreen';
import { UpcomingScreen } from '@/screens/UpcomingScreen/UpcomingScreen';

import { renderScreenLayout } from './renderScreenLayout';
import type { RootParams } from './routes';
import { TabNavigator } from './TabNavigator';
import { useStackOptions } from './useStackOptions';

const Stack = createStackNavigator<RootParams>();

/** With inline requires, `getComponent` evaluates a screen's modules when it first opens. */
export function RootNavigator(): ReactElement {
  const screenOptions = useStackOptions();
  const [isSwipingBack, setIsSwipingBack] = useState(false);
  const screenListeners = {
    gestureStart: () => setIsSwipingBack(true),
    gestureEnd: () => setIsSwipingBack(false),
    gestureCancel: () => setIsSwipingBack(false),
  };
  return (
    <SwipeBackContext value={isSwipingBack}>
      <Stack.Navigator
        screenOptions={screenOptions}
        screenListeners={screenListeners}
        screenLayout={renderScreenLayout}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Later" getComponent={() => LaterScreen} />
        <Stack.Screen name="UnfinishedTasks" getComponent={() => UnfinishedTasksScreen} />
        <Stack.Screen name="Upcoming" getComponent={() => UpcomingScreen} />
        <Stack.Screen name="Search" getComponent={() => SearchScreen} />
        <Stack.Screen name="BlockList" getComponent={() => BlockListScreen} />
        <Stack.Screen name="Retrospect" getComponent={() => RetrospectScreen} />
        <Stack.Screen name="Reflections" getComponent={() => ReflectionsScreen} />
        <Stack.Screen name="RoutineEditor" getComponent={() => RoutineEditorScreen} />
        <Stack.Screen name="HabitDetail" getComponent={() => HabitDetailScreen} />
        <Stack.Screen name="Legal" getComponent={() => LegalScreen} />
        <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
        <Stack.Screen name="RecentlyDeleted" getComponent={() => RecentlyDeletedScreen} />
        <Stack.Screen name="SyncSettings" getComponent={() => SyncSettingsScreen} />
        <Stack.Screen name="CalendarSettings" getComponent={() => CalendarSettingsScreen} />
        <Stack.Screen name="SignIn" getComponent={() => SignInScreen} />
        <Stack.Group screenOptions={{ ...TransitionPresets.ModalSlideFromBottomIOS, gestureEnabled: false }}>
          <Stack.Screen name="Capture" getComponent={() => CaptureScreen} />
          <Stack.Screen name="FocusSetup" getComponent={() => FocusSetupScreen} />
          <Stack.Screen name="FocusSession" getComponent={() => FocusSessionScreen} />
          <Stack.Screen name="RoutineRunner" getComponent={() => RoutineRunnerScreen} />
          <Stack.Screen name="MonthRecap" getComponent={() => MonthRecapScreen} />
          <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </SwipeBackContext>
  );
}
