import type { AppServices } from '@/services/AppServices';
import type { Billing } from '@/services/billing/Billing';

export function createDevBilling(_services: Omit<AppServices, 'billing'>, _host: string): Billing {
  return {};
}
