import { z } from 'zod';

import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';
import { parseJson } from '@/utils/parseJson';

import { LATER_PARTITION, UNDATED_PARTITION, type Partition } from '../records/partitions';

/**
 * A new record joins the last segment of its series. Later tasks and undated records have their own series,
 * because the launch would otherwise read a segment of history for each of them.
 */
export const SERIES = ['dated', LATER_PARTITION, UNDATED_PARTITION] as const;
export const MANIFEST_KEY = 'manifest';
const SEGMENT_KEY_PREFIX = 'segment/';

export type Series = (typeof SERIES)[number];
/** `<series>-<segment index>`. */
export type SegmentId = string;
/** The number of segments in each series. It is written before a new segment. */
export type Manifest = Record<Series, number>;

const manifestSchema = z.record(z.enum(SERIES), z.int().min(0));

export function getSeries(partition: Partition | null): Series {
  return partition === LATER_PARTITION || partition === UNDATED_PARTITION ? partition : 'dated';
}

export function getSegmentId(series: Series, segmentIndex: number): SegmentId {
  return `${series}-${segmentIndex}`;
}

export function getSegmentKey(segmentId: SegmentId): string {
  return SEGMENT_KEY_PREFIX + segmentId;
}

export function getLastSegmentId(manifest: Manifest, series: Series): SegmentId | null {
  return manifest[series] > 0 ? getSegmentId(series, manifest[series] - 1) : null;
}

/** Oldest first within each series. */
export function listSegmentIds(manifest: Manifest): SegmentId[] {
  return SERIES.flatMap((series) =>
    Array.from({ length: manifest[series] }, (_, index) => getSegmentId(series, index)),
  );
}

/** Rebuilds a missing or unparsable manifest from the keys, so that no segment is ever overwritten. */
export async function readManifest(storage: KeyValueStorage): Promise<Manifest> {
  const storedManifest = parseJson(await storage.getItem(MANIFEST_KEY), manifestSchema);
  if (storedManifest) return storedManifest;

  const manifest: Manifest = { dated: 0, later: 0, undated: 0 };
  const keys = await storage.getAllKeys();
  for (const series of SERIES) {
    const prefix = getSegmentKey(`${series}-`);
    for (const key of keys.filter((candidate) => candidate.startsWith(prefix))) {
      manifest[series] = Math.max(manifest[series], Number(key.slice(prefix.length)) + 1);
    }
  }
  return manifest;
}
