import { dailyLimitDetailsSchema } from '@/contracts/dailyLimit';

import { FunctionError } from './FunctionsClient';

export function isDailyLimitError(error: unknown): boolean {
  return error instanceof FunctionError && dailyLimitDetailsSchema.safeParse(error.details).success;
}
