import type { FunctionsClient } from '../functions/FunctionsClient';
import type { Billing } from './Billing';

export function createDeviceBilling(_functions: FunctionsClient): Billing {
  return {};
}
