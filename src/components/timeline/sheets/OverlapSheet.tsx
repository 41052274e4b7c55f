import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ConfirmSheet, ListRow } from '@/components/ui';
import { formatDate } from '@/domain/dates/formatting';
import type { Overlap } from '@/domain/scheduling/busyIntervals';
import { useFormatInterval } from '@/hooks/schedule/useFormatTime';

import { getItemAppearance } from '../boxes/itemAppearance';

interface OverlapSheetProps {
  /** The title of the timebox that is being placed. */
  title: string;
  overlaps: readonly Overlap[];
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  onClose?: () => void;
}

export function OverlapSheet({ title, overlaps, ...confirmProps }: OverlapSheetProps): ReactElement {
  const formatInterval = useFormatInterval();
  return (
    <ConfirmSheet
      title="That time is taken"
      message={`“${title}” would overlap with:`}
      confirmLabel="Overlap anyway"
      {...confirmProps}
    >
      <View>
        {overlaps.map((busy) => {
          const { icon, tone } = getItemAppearance(busy);
          const datePrefix = busy.shownDate ? `${formatDate(busy.shownDate, 'EEE d MMM')} · ` : '';
          return (
            <ListRow
              key={busy.id}
              icon={icon}
              tone={tone}
              title={busy.title}
              subtitle={datePrefix + formatInterval(busy)}
            />
          );
        })}
      </View>
    </ConfirmSheet>
  );
}
