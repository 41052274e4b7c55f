import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import {
  Button,
  CheckMark,
  EmptyState,
  ListGroup,
  ListRow,
  PressableArea,
  SkeletonRows,
} from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useHiddenCalendarIds } from '@/hooks/schedule/useHiddenCalendarIds';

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
      {accountNames.map((accountName) => (
        <ListGroup key={accountName} title={accountName}>
          {query.data
            .filter((deviceCalendar) => deviceCalendar.accountName === accountName)
            .map(({ id, title, color }) => (
              <PressableArea
                key={id}
                role="checkbox"
                aria-checked={!hiddenIds.includes(id)}
                accessibilityLabel={`Show ${title}`}
                onPress={() => toggleCalendar(id)}
              >
                <ListRow
                  title={title}
                  trailing={
                    <CheckMark size={28} color={color ?? undefined} isChecked={!hiddenIds.includes(id)} />
                  }
                />
              </PressableArea>
            ))}
        </ListGroup>
      ))}
    </>
  );
}
