import type { Entity, RecordFields } from '@/contracts/records';
import { DEFAULT_SETTINGS, SETTINGS_ID } from '@/contracts/defaultSettings';
import type { Settings } from '@/contracts/records/settings';
import type { LaunchReader } from '@/storage/records/RecordStore';

import type { WriteContext } from './WriteContext';

/** Keeps the nested objects identical between reads, so that a selector sees no change. */
const settingsByRecord = new WeakMap<Entity<'settings'>, Settings>();

export function getSettings(records: LaunchReader): Settings {
  const record = records.getRecord('settings', SETTINGS_ID);
  if (!record) return DEFAULT_SETTINGS;
  const settings = settingsByRecord.get(record) ?? {
    ...DEFAULT_SETTINGS,
    ...record,
    pomodoro: { ...DEFAULT_SETTINGS.pomodoro, ...record.pomodoro },
    workingHours: { ...DEFAULT_SETTINGS.workingHours, ...record.workingHours },
  };
  settingsByRecord.set(record, settings);
  return settings;
}

/** Pass only what the user changed, also inside `pomodoro` and `workingHours`: each value merges separately. */
export function updateSettings({ records }: WriteContext, fields: RecordFields<'settings'>): void {
  records.write([{ operation: 'upsert', type: 'settings', id: SETTINGS_ID, fields }]);
}
