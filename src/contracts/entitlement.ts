import { z } from 'zod';

import { instantSchema, type Instant } from './records/primitives';

export const entitlementSchema = z.object({
  pro: z.boolean(),
  productId: z.string(),
  /** Null never expires. */
  expiresAt: instantSchema.nullable(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;

export function isProActive(entitlement: Entitlement | null, now: Instant): boolean {
  return entitlement !== null && entitlement.pro && (entitlement.expiresAt ?? Infinity) > now;
}
