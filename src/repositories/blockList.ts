import { z } from 'zod';

import { blockRuleSchema, type BlockRule } from '@/domain/blocking/blockList';
import type { LocalValue } from '@/storage/values/LocalValueStore';

/** A local value, not a record, because the names of apps never leave the device. */
export const blockRulesValue: LocalValue<BlockRule[]> = {
  key: 'blockRules',
  schema: z.array(blockRuleSchema),
  defaultValue: [],
};

/** Null until the user sets the switch. Sessions then block whenever the block list has an app. */
export const blockingSwitchValue: LocalValue<boolean | null> = {
  key: 'blockingSwitch',
  schema: z.boolean().nullable(),
  defaultValue: null,
};
