import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { z } from 'zod';

import { Banner, IconButton } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { createUseStyles } from '@/hooks/layout/createUseStyles';
import { useDeviceValue } from '@/hooks/store/useLocalValue';
import { usePermission } from '@/hooks/device/usePermission';
import type { LocalValue } from '@/storage/values/LocalValueStore';
import { radii } from '@/theme';

/** Below this window height, at a `fontScale` of 1, the prompt would leave no height for the grid. */
const MIN_WINDOW_HEIGHT = 500;

const isPromptAnsweredValue: LocalValue<boolean> = {
  key: 'isCalendarPromptAnswered',
  schema: z.boolean(),
  defaultValue: false,
};

/** Offers calendar access beside a timeline until the user answers. */
export function CalendarPrompt(): ReactElement | null {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const { openSystemSettings } = useServices();
  const { status, requestPermission } = usePermission('calendar');
  const [isAnswered, setIsAnswered] = useDeviceValue(isPromptAnsweredValue);
  const [wasRefused, setWasRefused] = useState(false);

  async function connectCalendar(): Promise<void> {
    setWasRefused(!(await requestPermission()));
    setIsAnswered(true);
  }

  function dismissPrompt(): void {
    setWasRefused(false);
    setIsAnswered(true);
  }

  const isAwaitingAnswer = status === 'undetermined' && !isAnswered;
  const isVisible = isAwaitingAnswer || (wasRefused && status !== 'granted');
  if (!isVisible || height / fontScale < MIN_WINDOW_HEIGHT) return null;
  return (
    <View style={styles.prompt}>
      <View style={styles.banner}>
        <Banner
          icon="calendar-outline"
          tone="event"
          message={wasRefused ? 'Calendar access is off' : 'Plan around your calendar'}
          action={
            wasRefused
              ? { label: 'Open settings', onPress: () => void openSystemSettings() }
              : { label: 'Connect', onPress: () => void connectCalendar() }
          }
        />
      </View>
      <IconButton
        icon="close"
        variant="plain"
        accessibilityLabel="Dismiss calendar suggestion"
        onPress={dismissPrompt}
      />
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.event.tint,
  },
  banner: { flex: 1 },
}));
