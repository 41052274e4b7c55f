import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  EmptyState,
  Screen,
  ScreenFooter,
  ScreenScrollView,
  SkeletonRows,
  StackHeader,
} from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { usePermission } from '@/hooks/device/usePermission';

import { CalendarList } from './CalendarList';

const REQUEST_TEXT = {
  title: 'Plan around your events',
  message:
    'See classes and meetings on your timeline. Tidebox only reads them, and never uploads their details.',
};
const DENIED_TEXT = {
  title: 'Calendar access is off',
  message: 'Allow it in your phone’s settings to see your events on the timeline. Planning works without it.',
};

export function CalendarSettingsScreen(): ReactElement {
  const { openSystemSettings } = useServices();
  const { status, isLoadingError, requestPermission } = usePermission('calendar');
  const [wasRefused, setWasRefused] = useState(false);
  const isPermissionMissing = isLoadingError || status === 'undetermined' || status === 'denied';
  const isDenied = status === 'denied' || wasRefused;

  async function connectCalendar(): Promise<void> {
    setWasRefused(!(await requestPermission()));
  }

  return (
    <Screen>
      <StackHeader title="Calendar" />
      <ScreenScrollView>
        {status === undefined && !isLoadingError && <SkeletonRows />}
        {status === 'granted' && <CalendarList />}
        {isPermissionMissing && (
          <View style={styles.explanation}>
            <EmptyState icon="calendar-outline" tone="event" {...(isDenied ? DENIED_TEXT : REQUEST_TEXT)} />
          </View>
        )}
      </ScreenScrollView>
      {isPermissionMissing && (
        <ScreenFooter>
          {isDenied ? (
            <Button label="Open settings" onPress={() => void openSystemSettings()} />
          ) : (
            <Button label="Connect calendar" onPress={() => void connectCalendar()} />
          )}
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ explanation: { flexGrow: 1, justifyContent: 'center' } });
