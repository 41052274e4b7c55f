import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow, Sheet } from '@/components/ui';
import type { ScheduleEntry } from '@/domain/scheduling/scheduleEntries';
import { isTimeboxChecked } from '@/domain/timeboxes/timeboxStatus';
import { useFormatInterval } from '@/hooks/schedule/useFormatTime';

import { getItemAppearance } from '../boxes/itemAppearance';
import type { TimelineItem } from '../useTimelineLayout';

interface OverflowSheetProps {
  items: readonly TimelineItem[];
  onSelect: (entry: ScheduleEntry) => void;
  onClose: () => void;
}

function getItemNote(item: TimelineItem): string | undefined {
  if (item.kind !== 'timebox')
    return { event: 'Calendar', routine: 'Routine', proposal: 'Proposed' }[item.kind];
  if (isTimeboxChecked(item)) return 'Done';
  return item.status === 'missed' ? 'Missed' : undefined;
}

/** Lists the items behind an OverflowBox. A row does what a tap on the item's own box would. */
export function OverflowSheet({ items, onSelect, onClose }: OverflowSheetProps): ReactElement {
  const formatInterval = useFormatInterval();
  return (
    <Sheet title="Also at this time" onClose={onClose}>
      <View>
        {items.map((item) => {
          const { icon, tone } = getItemAppearance(item);
          return (
            <ListRow
              key={item.id}
              icon={icon}
              tone={tone}
              title={item.title}
              subtitle={[formatInterval(item), getItemNote(item)].filter(Boolean).join(' · ')}
              onPress={item.kind === 'proposal' ? undefined : () => onSelect(item)}
            />
          );
        })}
      </View>
    </Sheet>
  );
}
