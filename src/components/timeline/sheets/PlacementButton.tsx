import type { ReactElement } from 'react';

import { Banner, Button } from '@/components/ui';
import type { BusyInterval } from '@/domain/scheduling/busyIntervals';
import { formatTaskNames } from '@/domain/tasks/taskMessages';

interface PlacementButtonProps {
  label: string;
  overlaps: readonly BusyInterval[];
  isDisabled?: boolean;
  onPress: () => void;
}

function formatOverlapMessage(overlaps: readonly BusyInterval[]): string {
  const message = `Overlaps ${formatTaskNames(overlaps.slice(0, 1))}`;
  return overlaps.length > 1 ? `${message} and ${overlaps.length - 1} more` : message;
}

/** A sheet's save button, which doubles as the overlap confirmation. */
export function PlacementButton({
  label,
  overlaps,
  isDisabled,
  onPress,
}: PlacementButtonProps): ReactElement {
  return (
    <>
      {overlaps.length > 0 && (
        <Banner icon="layers-outline" tone="danger" message={formatOverlapMessage(overlaps)} />
      )}
      <Button
        label={overlaps.length > 0 && !isDisabled ? 'Overlap anyway' : label}
        isDisabled={isDisabled}
        onPress={onPress}
      />
    </>
  );
}
