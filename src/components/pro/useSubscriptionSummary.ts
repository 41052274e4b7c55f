import { useTimeZone } from '@/context/TimeContext';
import { formatDate } from '@/domain/dates/formatting';
import { getLocalDate } from '@/domain/dates/wallClock';
import { useEntitlement, useIsPro } from '@/hooks/pro/useEntitlement';

/** "Active until 12 January 2028" or "Pro ended on 3 January 2027". Null if Pro was never granted, or revoked. */
export function useSubscriptionSummary(): string | null {
  const entitlement = useEntitlement();
  const isPro = useIsPro();
  const timeZone = useTimeZone();
  if (!entitlement?.pro) return null;
  if (entitlement.expiresAt === null) return 'Active, with no end date';
  const expiryDate = formatDate(getLocalDate(entitlement.expiresAt, timeZone), 'd MMMM yyyy');
  return isPro ? `Active until ${expiryDate}` : `Pro ended on ${expiryDate}`;
}
