import type { LinkingOptions } from '@react-navigation/native';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import type { LocalDate } from '@/contracts/records';
import { localDateSchema } from '@/contracts/records/primitives';
import { PLAN_STEPS, type PlanStep } from '@/domain/planning/planSteps';

import type { RootParams } from './routes';

// Any app can open a link, so a malformed parameter is dropped.
function parseDate(value: string): LocalDate | undefined {
  return localDateSchema.safeParse(value).data;
}

function parseStep(value: string): PlanStep | undefined {
  return PLAN_STEPS.find((step) => step === value);
}

export const linking: LinkingOptions<RootParams> = {
  prefixes: ['tidebox://'],
  // React Native drops an Android intent that arrives before JavaScript is ready; expo-linking stores it.
  getInitialURL() {
    const url = getLinkingURL();
    clearInitialURL();
    return url;
  },
  subscribe(listener) {
    const subscription = addEventListener('url', ({ url }) => {
      clearInitialURL();
      listener(url);
    });
    return () => subscription.remove();
  },
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Today: { path: 'today', parse: { date: parseDate } },
          Plan: { path: 'plan', parse: { date: parseDate, step: parseStep } },
          Routines: 'routines',
          Habits: 'habits',
          Insights: 'insights',
        },
      },
      Capture: { path: 'capture', parse: { date: parseDate } },
      FocusSession: 'focus',
      RoutineRunner: 'routine-runner',
      Retrospect: { path: 'retrospect', parse: { date: parseDate } },
      Paywall: 'pro',
      Settings: 'settings',
    },
  },
};
