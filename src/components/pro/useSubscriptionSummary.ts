import { useTimeZone } from '@/context/TimeContext';
import { formatDate } from '@/domain/dates/formatting';
import { getLocalDate } from '@/domain/dates/wallClock';
import { useEntitlement, useIsPro } from '@/hooks/useEntitlement';

/** "Active until 12 January 2028", "Ended on 3 January 2027", or null if the account has no such history. */
export function useSubscriptionSummary(): string | null {
  const expiresAt = useEntitlement()?.expiresAt ?? null;
  const isPro = useIsPro();
  const timeZone = useTimeZone();
  if (expiresAt === null) return isPro ? 'Active, with no end date' : null;
  const expiryDate = formatDate(getLocalDate(expiresAt, timeZone), 'd MMMM yyyy');
  return isPro ? `Active until ${expiryDate}` : `Pro ended on ${expiryDate}`;
}
