import { z } from 'zod';

/** A calendar date in the device's time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;
/** A wall-clock time, as `HH:mm`. */
export type LocalTime = string;
/** Epoch milliseconds. */
export type Instant = number;

const MAX_INSTANT = Date.UTC(9999, 0, 1);

export const localDateSchema = z.iso.date();
export const localTimeSchema = z.iso.time({ precision: -1 });
export const instantSchema = z.int().min(0).max(MAX_INSTANT);
export const recordIdSchema = z.string().regex(/^[\w-]{1,100}$/);
export const countSchema = z.int().min(0);
