import { DEFAULT_SETTINGS, SETTINGS_ID, type Settings } from '@/contracts/records/settings';
import type { LaunchReader } from '@/storage/records/RecordStore';

import type { WriteContext } from './WriteContext';

export function getSettings(records: LaunchReader): Settings {
  return { ...DEFAULT_SETTINGS, ...records.getRecord('settings', SETTINGS_ID) };
}

export function updateSettings({ records }: WriteContext, fields: Partial<Settings>): void {
  records.write([{ operation: 'upsert', type: 'settings', id: SETTINGS_ID, fields }]);
}
