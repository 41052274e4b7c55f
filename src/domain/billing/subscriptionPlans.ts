export interface SubscriptionPlan {
  productId: string;
  period: 'month' | 'year';
  /** In the major unit of `currencyCode`, for one period. */
  price: number;
  currencyCode: string;
}

export function getMonthlyPrice({ price, period }: SubscriptionPlan): number {
  return period === 'year' ? price / 12 : price;
}

/** The saving over the monthly plan in `plans`, rounded down so that it is never overstated. */
export function getSavingPercent(plan: SubscriptionPlan, plans: readonly SubscriptionPlan[]): number {
  const monthlyPlan = plans.find(({ period }) => period === 'month');
  if (!monthlyPlan) return 0;
  return Math.max(0, Math.floor((1 - getMonthlyPrice(plan) / monthlyPlan.price) * 100));
}

export function formatPrice(price: number, currencyCode: string): string {
  return price.toLocaleString(undefined, { style: 'currency', currency: currencyCode });
}

/** "$4.99 a month". */
export function formatPlanPrice({ price, currencyCode, period }: SubscriptionPlan): string {
  return `${formatPrice(price, currencyCode)} a ${period}`;
}
