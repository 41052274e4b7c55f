import type { Settings } from '@/contracts/records/settings';
import { getSettings } from '@/repositories/settings';

import { useRecords } from './useRecords';

export function useSettings(): Settings {
  return useRecords(getSettings);
}
