import { z } from 'zod';

import { blockRuleSchema, type BlockRule } from '@/domain/blocking/blockList';
import type { LocalValue } from '@/storage/values/LocalValueStore';

/** A local value, not a record, because the names of apps never leave the device. */
export const blockRulesValue: LocalValue<BlockRule[]> = {
  key: 'blockRules',
  schema: z.array(blockRuleSchema),
  defaultValue: [],
};

export const blockingSwitchValue: LocalValue<boolean> = {
  key: 'blockingSwitch',
  schema: z.boolean(),
  defaultValue: false,
};
