import { addMonths } from 'date-fns';
import type { Server } from 'node:http';
import { z } from 'zod';
import type { Entitlement } from '@/contracts/entitlement';
import type { SubscriptionPlan } from '@/domain/billing/subscriptionPlans';

import { startJsonServer } from './startJsonServer';

const YEARLY_PLAN: SubscriptionPlan = {
  productId: 'pro_yearly',
  period: 'year',
  price: 29.99,
  currencyCode: 'USD',
};
const MONTHLY_PLAN: SubscriptionPlan = {
  productId: 'pro_monthly',
  period: 'month',
  price: 4.99,
  currencyCode: 'USD',
};
const PLANS = [YEARLY_PLAN, MONTHLY_PLAN];

const outcomeSchema = z.enum(['purchased', 'cancelled', 'failed', 'offline']);
const purchaseSchema = z.object({ uid: z.string(), productId: z.string() });
const accountSchema = z.object({ email: z.email() });

export type PurchaseOutcome = z.infer<typeof outcomeSchema>;

interface BillingServerOptions {
  host: string;
  port: number;
  writeEntitlement: (uid: string, entitlement: Entitlement) => Promise<void>;
  findUid: (email: string) => Promise<string>;
}

function createEntitlement({ productId, period }: SubscriptionPlan): Entitlement {
  return { pro: true, productId, expiresAt: addMonths(Date.now(), period === 'year' ? 12 : 1).getTime() };
}

/** Stands in for a store and its webhook: it takes no payment and writes entitlements to the emulator. */
export function startBillingServer(options: BillingServerOptions): Promise<Server> {
  const { host, port, writeEntitlement, findUid } = options;
  let nextOutcome: PurchaseOutcome = 'purchased';

  async function purchaseProduct(body: unknown): Promise<{ outcome: PurchaseOutcome }> {
    const { uid, productId } = purchaseSchema.parse(body);
    const plan = PLANS.find((candidate) => candidate.productId === productId);
    if (!plan) throw new Error(`productId "${productId}" has no plan`);
    const outcome = nextOutcome;
    nextOutcome = 'purchased';
    if (outcome === 'purchased') await writeEntitlement(uid, createEntitlement(plan));
    return { outcome };
  }

  async function setEntitlement(body: unknown, entitlement: Entitlement): Promise<Entitlement> {
    await writeEntitlement(await findUid(accountSchema.parse(body).email), entitlement);
    return entitlement;
  }

  return startJsonServer(host, port, {
    '/plans': () => PLANS,
    '/purchase': purchaseProduct,
    '/next-purchase': (body) => {
      nextOutcome = z.object({ outcome: outcomeSchema }).parse(body).outcome;
      return { outcome: nextOutcome };
    },
    '/grant': (body) => setEntitlement(body, createEntitlement(YEARLY_PLAN)),
    '/expire': (body) => setEntitlement(body, { ...createEntitlement(YEARLY_PLAN), expiresAt: Date.now() }),
  });
}
