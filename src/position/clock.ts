/** Less than this between the two clocks is rounding, not sleep. */
const LEAST_SLEEP_MS = 250;

let wallLeadMs = Date.now() - performance.now();
let sleptMs = 0;

/**
 * A clock for ages, which never goes back and counts sleep.
 *
 * React Native's `performance.now` is `mach_absolute_time` on iOS and `steady_clock` on Android,
 * and both stop while the phone sleeps. So whatever the wall clock gains on it is added. Setting
 * the date forward then makes data look older, and setting it back changes nothing.
 */
export function monotonicMs(): number {
  const awakeMs = performance.now();
  const gainedMs = Date.now() - awakeMs - wallLeadMs;
  if (Math.abs(gainedMs) >= LEAST_SLEEP_MS) {
    wallLeadMs += gainedMs;
    sleptMs += Math.max(0, gainedMs);
  }
  return awakeMs + sleptMs;
}
