/** Less than this between the two clocks is the noise of reading them. */
const LEAST_JUMP_MS = 250;

export interface ClockReading {
  wallMs: number;
  /** Monotonic, but it stops while the device sleeps. */
  awakeMs: number;
  /** Whether the app has been out of sight since the last reading. */
  mayHaveSlept: boolean;
}

/**
 * The device's time of day, advanced by the monotonic clock. `jumpMs` is how far someone has set
 * the wall clock since the last reading, which is not time that passed.
 */
export function steadyClock(): (reading: ClockReading) => { nowMs: number; jumpMs: number } {
  let leadMs: number | undefined;
  return ({ wallMs, awakeMs, mayHaveSlept }) => {
    leadMs ??= wallMs - awakeMs;
    const gainedMs = wallMs - awakeMs - leadMs;
    const moved = Math.abs(gainedMs) >= LEAST_JUMP_MS;
    if (moved) leadMs += gainedMs;
    const slept = mayHaveSlept && gainedMs > 0;
    return {
      nowMs: Math.round(awakeMs + leadMs),
      jumpMs: moved && !slept ? Math.round(gainedMs) : 0,
    };
  };
}

const STEADY_FIXES = 3;
const STEADY_WITHIN_MS = 900;

/** GPS time's lead once a few fixes agree. The largest is from the fix that was delayed least. */
export function steadyLead(): (leadMs: number) => number | null {
  let recent: number[] = [];
  return (leadMs) => {
    recent = [...recent, leadMs].slice(-STEADY_FIXES);
    const mostMs = Math.max(...recent);
    const agree = mostMs - Math.min(...recent) <= STEADY_WITHIN_MS;
    return recent.length === STEADY_FIXES && agree ? mostMs : null;
  };
}
