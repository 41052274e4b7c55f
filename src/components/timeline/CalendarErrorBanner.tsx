import type { ReactElement } from 'react';

import { Banner } from '@/components/ui';
import { useReloadCalendar } from '@/hooks/schedule/useCalendarEvents';

export function CalendarErrorBanner(): ReactElement {
  const reloadCalendar = useReloadCalendar();
  return (
    <Banner
      icon="calendar-outline"
      tone="event"
      message="Your calendar couldn’t be read"
      action={{ label: 'Retry', onPress: reloadCalendar }}
    />
  );
}
