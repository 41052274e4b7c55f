import type { NavigatorScreenParams } from '@react-navigation/native';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { StackScreenProps } from '@react-navigation/stack';

import type { LocalDate } from '@/contracts/records';
import type { PlanStep } from '@/domain/planning/planSteps';

export type ProFeature = 'aiArrange' | 'insights' | 'blocking' | 'widgets';

export type TabParams = {
  Today: { date?: LocalDate; timeboxId?: string; action?: 'shift' } | undefined;
  Plan: { date?: LocalDate; step?: PlanStep } | undefined;
  Routines: undefined;
  Habits: undefined;
  Insights: undefined;
};

export type RootParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Welcome: undefined;
  SignIn: { mode?: 'signIn' | 'signUp' } | undefined;
  Capture: { text?: string; date?: LocalDate } | undefined;
  Later: { date?: LocalDate };
  UnfinishedTasks: { date?: LocalDate };
  Search: undefined;
  Upcoming: undefined;
  FocusSetup: { timeboxId?: string; taskId?: string } | undefined;
  FocusSession: undefined;
  BlockList: undefined;
  Retrospect: { date?: LocalDate } | undefined;
  Reflections: undefined;
  RoutineEditor: { routineId?: string; starterId?: string } | undefined;
  RoutineRunner: undefined;
  HabitDetail: { habitId: string; monthStart?: LocalDate };
  MonthRecap: { monthStart: LocalDate };
  Paywall: { feature?: ProFeature } | undefined;
  Legal: { document: 'terms' | 'privacy' };
  Settings: undefined;
  RecentlyDeleted: undefined;
  SyncSettings: undefined;
  CalendarSettings: undefined;
};

export type RootScreenProps<Name extends keyof RootParams> = StackScreenProps<RootParams, Name>;
export type TabScreenProps<Name extends keyof TabParams> = BottomTabScreenProps<TabParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
    interface RootParamList extends RootParams {}
  }
}
