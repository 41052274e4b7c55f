import type { FocusSession } from '@/contracts/records';

const SAMPLE_SIZE = 10;

/** Titles are similar when this key, their first word in lower case, is equal. */
export function getSimilarityKey(title: string): string {
  return title.trim().toLowerCase().split(/\s/, 1).join('');
}

/** The median `actualMin` of the latest 10 of `sessions`, or null without any. */
export function getUsualDurationMinutes(
  sessions: readonly Pick<FocusSession, 'startedAt' | 'actualMin'>[],
): number | null {
  if (sessions.length === 0) return null;
  const sortedMinutes = [...sessions]
    .sort((first, second) => second.startedAt - first.startedAt)
    .slice(0, SAMPLE_SIZE)
    .map(({ actualMin }) => actualMin)
    .sort((first, second) => first - second);
  const middleIndex = (sortedMinutes.length - 1) / 2;
  return (sortedMinutes[Math.floor(middleIndex)]! + sortedMinutes[Math.ceil(middleIndex)]!) / 2;
}
