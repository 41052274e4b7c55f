import { createLiveActivity } from 'expo-widgets';

import { darkColors } from '@/theme';
import { TimerActivity } from '@/widgets/ios/TimerActivity';

import type { Notifier } from './Notifier';

/** Expo derives it from LiveActivitiesNotSupportedException, which `start` throws when the user has switched them off. */
const DISABLED_ERROR_CODE = 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED';

/** The Dynamic Island is always black, so the activity is dark in both schemes. */
const COLORS = {
  background: darkColors.surface,
  text: darkColors.text,
  textSecondary: darkColors.textSecondary,
  accent: darkColors.accent.base,
};

/** iOS shows the timer as a Live Activity. A platform file, because its SwiftUI components exist only on iOS. */
export function createTimerStatusPresenter(): Notifier['presentTimerStatus'] {
  const factory = createLiveActivity('TimerActivity', TimerActivity);
  return async (status) => {
    // The instances include those of an earlier launch.
    const activities = factory.getInstances();
    if (status === null) {
      await Promise.all(activities.map((activity) => activity.end('immediate')));
      return;
    }
    // The URL is a prop, because the one passed to `start` cannot follow a change of timer.
    const props = { status, url: `tidebox://${status.link}`, colors: COLORS };
    const staleDate = new Date(status.staleAt);
    if (activities[0]) return activities[0].update(props, staleDate);
    try {
      factory.start(props, undefined, staleDate);
    } catch (error) {
      if ((error as { code?: string }).code !== DISABLED_ERROR_CODE) throw error;
    }
  };
}
