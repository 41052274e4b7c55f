import Constants from 'expo-constants';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup, ListRow, Screen, ScreenScrollView, StackHeader } from '@/components/ui';
import { usePermission } from '@/hooks/device/usePermission';
import { useShareErrorLog } from '@/hooks/device/useShareErrorLog';
import type { RootScreenProps } from '@/navigation/routes';

import { BlockingAndWidgetsGroup } from './BlockingAndWidgetsGroup';
import { FocusSettingsGroup } from './FocusSettingsGroup';
import { ReminderSettingsGroup } from './ReminderSettingsGroup';
import { SubscriptionGroup } from './SubscriptionGroup';
import { AccountGroup } from './AccountGroup';
import { AppearanceGroup } from './AppearanceGroup';
import { DataGroup } from './DataGroup';
import { WorkingHoursRows } from './WorkingHoursRows';

function CalendarSettingsRow(): ReactElement {
  const navigation = useNavigation();
  const { status } = usePermission('calendar');
  return (
    <ListRow
      icon="calendar"
      tone="event"
      title="Calendar"
      value={status && (status === 'granted' ? 'On' : 'Off')}
      onPress={() => navigation.navigate('CalendarSettings')}
    />
  );
}

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const shareErrorLog = useShareErrorLog();
  return (
    <Screen>
      <StackHeader title="Settings" />
      <ScreenScrollView>
        <AccountGroup />
        <SubscriptionGroup />
        <ListGroup
          title="Your day"
          footer="Free time is counted, and tasks are arranged, within these working hours."
        >
          <WorkingHoursRows />
        </ListGroup>
        <ListGroup>
          <CalendarSettingsRow />
          <ListRow icon="book" title="Reflections" onPress={() => navigation.navigate('Reflections')} />
        </ListGroup>
        <ReminderSettingsGroup />
        <FocusSettingsGroup />
        <BlockingAndWidgetsGroup />
        <AppearanceGroup />
        <DataGroup />
        <ListGroup title="About">
          <ListRow title="Privacy" onPress={() => navigation.navigate('Legal', { document: 'privacy' })} />
          <ListRow title="Terms" onPress={() => navigation.navigate('Legal', { document: 'terms' })} />
          <ListRow title="Share error log" subtitle="Holds nothing you’ve written" onPress={shareErrorLog} />
          <ListRow title="Version" value={Constants.expoConfig?.version} />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
