import type { LocalDate } from '@/contracts/records';
import { getPlanningDate } from '@/domain/dates/planningDate';

import { getSettings } from './settings';
import type { WriteContext } from './WriteContext';

/** The current planning date. Components read `useToday` instead. */
export function getToday({ records, clock }: Pick<WriteContext, 'records' | 'clock'>): LocalDate {
  return getPlanningDate(clock.getNow(), getSettings(records).workingHours, clock.getTimeZone());
}
