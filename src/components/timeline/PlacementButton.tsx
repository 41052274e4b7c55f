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

/** A sheet's save button, which doubles as the overlap confirmation. */
export function PlacementButton({
  label,
  overlaps,
  isDisabled,
  onPress,
}: PlacementButtonProps): ReactElement {
  const overlapNames = overlaps.map((busy) => formatTaskNames([busy]));
  const [firstName, ...otherNames] = overlapNames;
  const message = `Overlaps ${firstName}${otherNames.length > 0 ? ` and ${otherNames.length} more` : ''}`;
  return (
    <>
      {overlaps.length > 0 && <Banner icon="layers-outline" tone="priority" message={message} />}
      <Button
        label={overlaps.length > 0 && !isDisabled ? 'Overlap anyway' : label}
        isDisabled={isDisabled}
        onPress={onPress}
      />
    </>
  );
}
