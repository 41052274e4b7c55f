import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui';
import { usePermission } from '@/hooks/usePermission';

const STATUS_LABELS = { granted: 'Connected', undetermined: 'Not connected', denied: 'Access off' };

export function CalendarSettingsRow(): ReactElement {
  const navigation = useNavigation();
  const { status } = usePermission('calendar');
  return (
    <ListRow
      icon="calendar-outline"
      tone="event"
      title="Calendar"
      value={status && STATUS_LABELS[status]}
      onPress={() => navigation.navigate('CalendarSettings')}
    />
  );
}
