import { useState, type ReactElement } from 'react';

import type { Interval } from '@/domain/dates/intervals';
import { listOverlaps, type BusyInterval } from '@/domain/scheduling/busyIntervals';

import { OverlapSheet } from './OverlapSheet';

interface PlacementRequest {
  title: string;
  interval: Interval;
  /** The timebox at its current time, when it is moved or resized. */
  movedTimebox?: Interval;
  save: () => void;
}

interface OverlapGuard {
  /** Saves at once, or after the user confirms the overlap. */
  requestPlacement: (placement: PlacementRequest) => void;
  /** The caller renders it. */
  overlapSheet: ReactElement | null;
}

export function useOverlapGuard(busyIntervals: readonly BusyInterval[]): OverlapGuard {
  const [pendingRequest, setPendingRequest] = useState<
    (PlacementRequest & { overlaps: BusyInterval[] }) | null
  >(null);

  function requestPlacement(placement: PlacementRequest): void {
    const overlaps = listOverlaps(placement.interval, busyIntervals, placement.movedTimebox);
    if (overlaps.length === 0) placement.save();
    else setPendingRequest({ ...placement, overlaps });
  }

  const overlapSheet = pendingRequest && (
    <OverlapSheet
      title={pendingRequest.title}
      overlaps={pendingRequest.overlaps}
      onConfirm={() => {
        setPendingRequest(null);
        pendingRequest.save();
      }}
      onCancel={() => setPendingRequest(null)}
    />
  );
  return { requestPlacement, overlapSheet };
}
