import { getSavingPercent } from '@/domain/billing/subscriptionPlans';

const MONTHLY = { productId: 'monthly', period: 'month', price: 4.99, currencyCode: 'USD' };
const YEARLY = { productId: 'yearly', period: 'year', price: 29.99, currencyCode: 'USD' };

test('the saving of 49.9% is rounded down', () => {
  expect(getSavingPercent(YEARLY, [MONTHLY, YEARLY])).toBe(49);
});

test('a yearly plan that costs more than twelve months claims no saving', () => {
  const expensivePlan = { ...YEARLY, price: 70 };
  expect(getSavingPercent(expensivePlan, [MONTHLY, expensivePlan])).toBe(0);
});

test('no saving is claimed without a monthly plan', () => {
  expect(getSavingPercent(YEARLY, [YEARLY])).toBe(0);
});
