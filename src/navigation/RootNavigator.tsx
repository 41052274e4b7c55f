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
        <Stack.Screen name="Later" component={LaterScreen} />
        <Stack.Screen name="UnfinishedTasks" component={UnfinishedTasksScreen} />
        <Stack.Screen name="Upcoming" component={UpcomingScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="BlockList" component={BlockListScreen} />
        <Stack.Screen name="Retrospect" component={RetrospectScreen} />
        <Stack.Screen name="Reflections" component={ReflectionsScreen} />
        <Stack.Screen name="RoutineEditor" component={RoutineEditorScreen} />
        <Stack.Screen name="HabitDetail" component={HabitDetailScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
        <Stack.Screen name="SyncSettings" component={SyncSettingsScreen} />
        <Stack.Screen name="CalendarSettings" component={CalendarSettingsScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Group screenOptions={{ ...TransitionPresets.ModalSlideFromBottomIOS, gestureEnabled: false }}>
          <Stack.Screen name="Capture" component={CaptureScreen} />
          <Stack.Screen name="FocusSetup" component={FocusSetupScreen} />
          <Stack.Screen name="FocusSession" component={FocusSessionScreen} />
          <Stack.Screen name="RoutineRunner" component={RoutineRunnerScreen} />
          <Stack.Screen name="MonthRecap" component={MonthRecapScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </SwipeBackContext>
  );
}
