const FIRST_DAYTIME_HOUR = 6;
const LAST_DAYTIME_HOUR = 21;

/** The index of the maximum, or null if several values share it. */
export function getPeakIndex(values: readonly number[]): number | null {
  const maximum = Math.max(...values);
  const index = values.indexOf(maximum);
  return index === values.lastIndexOf(maximum) ? index : null;
}

/** The daytime hours, extended to every hour that has focus. */
export function listChartHours(focusMinutesByHour: readonly number[]): number[] {
  const focusedHours = focusMinutesByHour.flatMap((focusMinutes, hour) => (focusMinutes > 0 ? [hour] : []));
  const firstHour = Math.min(FIRST_DAYTIME_HOUR, ...focusedHours);
  const lastHour = Math.max(LAST_DAYTIME_HOUR, ...focusedHours);
  return Array.from({ length: lastHour - firstHour + 1 }, (_, index) => firstHour + index);
}

/** The top of a minutes axis: 30 minutes, an hour or an even number of hours, so that its middle is round too. */
export function getAxisMaximumMinutes(values: readonly number[]): number {
  const maximum = Math.max(1, ...values);
  const stepMinutes = maximum > 60 ? 120 : 30;
  return Math.ceil(maximum / stepMinutes) * stepMinutes;
}
