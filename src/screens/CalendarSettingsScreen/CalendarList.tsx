import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Banner, Button, EmptyState, ListGroup, SkeletonRows } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useHiddenCalendarIds } from '@/hooks/schedule/useHiddenCalendarIds';

import { CalendarRow } from './CalendarRow';

/** The device's calendars by account, each with a checkbox that shows its events. */
export function CalendarList(): ReactElement {
  const { calendar } = useServices();
  const [hiddenIds, setHiddenIds] = useHiddenCalendarIds();
  const query = useQuery({
    queryKey: ['calendars'],
    queryFn: () => calendar.listCalendars(),
    networkMode: 'always',
    retry: false,
  });

  function toggleCalendar(id: string): void {
    setHiddenIds(hiddenIds.includes(id) ? hiddenIds.filter((other) => other !== id) : [...hiddenIds, id]);
  }

  if (query.isPending) return <SkeletonRows />;
  if (query.isError) {
    return (
      <EmptyState
        icon="calendar-outline"
        tone="event"
        title="Your calendars couldn’t be read"
        message="Your plans are not affected."
      >
        <Button label="Try again" onPress={() => void query.refetch()} />
      </EmptyState>
    );
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        drawing="signpost"
        title="No calendars on this phone"
        message="Add an account in your calendar app, and its calendars appear here."
      />
    );
  }

  const accountNames = [...new Set(query.data.map(({ accountName }) => accountName))];
  return (
    <>
      <Banner
        icon="calendar-outline"
        message="Events from the ticked calendars appear on your timeline and count as busy time."
      />
      {accountNames.map((accountName) => (
        <ListGroup key={accountName} title={accountName}>
          {query.data
            .filter((deviceCalendar) => deviceCalendar.accountName === accountName)
            .map(({ id, title, color }) => (
              <CalendarRow
                key={id}
                title={title}
                color={color}
                isShown={!hiddenIds.includes(id)}
                onToggle={() => toggleCalendar(id)}
              />
            ))}
        </ListGroup>
      ))}
    </>
  );
}
