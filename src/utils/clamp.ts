/** Limits `value` to the range from `min` to `max`; `max` wins if they cross. Also callable on the UI thread. */
export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}
