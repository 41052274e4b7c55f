import { z } from 'zod';

import type { Instant } from '@/contracts/records';
import { instantSchema } from '@/contracts/records/primitives';
import { DAY_MS } from '@/domain/dates/calendarDates';
import type { LocalValue } from '@/storage/values/LocalValueStore';

import type { WriteContext } from './WriteContext';

/** A longer step of the clock is an absence or a wrong setting. It counts once the clock has run this long after it. */
const MAX_TRUSTED_STEP_MS = 3 * DAY_MS;

const clockStateSchema = z.object({
  trustedTime: instantSchema,
  /** The first reading after a step that does not count yet. */
  jumpedAt: instantSchema.nullable(),
});

type ClockState = z.infer<typeof clockStateSchema>;

const clockStateValue: LocalValue<ClockState> = {
  key: 'trustedTime',
  schema: clockStateSchema,
  defaultValue: { trustedTime: 0, jumpedAt: null },
};

function getNextClockState({ trustedTime, jumpedAt }: ClockState, now: Instant): ClockState {
  if (now - trustedTime <= MAX_TRUSTED_STEP_MS) return { trustedTime: now, jumpedAt: null };
  if (jumpedAt === null || now < jumpedAt) return { trustedTime, jumpedAt: now };
  if (now - jumpedAt < MAX_TRUSTED_STEP_MS) return { trustedTime, jumpedAt };
  return getNextClockState({ trustedTime: jumpedAt + MAX_TRUSTED_STEP_MS, jumpedAt: null }, now);
}

/** Reads the clock, and returns the latest time that is safe to erase by. For a guest, who has no server time. */
export function advanceTrustedTime({ localValues, clock }: WriteContext): Instant {
  const state = getNextClockState(localValues.getValue(clockStateValue), clock.getNow());
  localValues.setValue(clockStateValue, state);
  return state.trustedTime;
}
