import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ConfirmSheet, ListRow, type IconName } from '@/components/ui';
import type { BusyInterval } from '@/domain/scheduling/busyIntervals';
import { getTaskAppearance } from '@/domain/tasks/taskAppearance';
import { useFormatInterval } from '@/hooks/schedule/useFormatTime';

interface OverlapSheetProps {
  /** The title of the timebox that is being placed. */
  title: string;
  overlaps: readonly BusyInterval[];
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  onClose?: () => void;
}

function getBusyIcon({ kind, title }: BusyInterval): IconName {
  if (kind === 'timebox') return getTaskAppearance({ title }).icon;
  return kind === 'event' ? 'calendar' : 'repeat';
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
        {overlaps.map((busy) => (
          <ListRow
            key={busy.id}
            icon={getBusyIcon(busy)}
            tone={busy.kind === 'timebox' ? 'accent' : busy.kind}
            title={busy.title}
            subtitle={formatInterval(busy)}
          />
        ))}
      </View>
    </ConfirmSheet>
  );
}
