import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import { usePermission } from '@/hooks/device/usePermission';

export function CalendarSettingsRow(): ReactElement {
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
