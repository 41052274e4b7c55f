import type { FocusSession } from '@/contracts/records';

export function getFocusedMinutes(sessions: readonly FocusSession[]): number {
  return sessions.reduce((totalMinutes, { actualMin }) => totalMinutes + actualMin, 0);
}
