import type { Job } from "@/jobs/job";
import type { Detail, Passage, Quality } from "@/weather/greatCircle/plan";
import { CorridorError } from "@/weather/greatCircle/request";

const RESOLUTIONS_DEG = [0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2];
const STEPS_H = [0.5, 1, 3, 6, 12, 24];

/** A grid and a step are in balance when weather at about 5 kn crosses a cell in a step. */
const HOURS_PER_DEGREE = 12;

/** A rung that is thought to be this little over the budget is still tried. */
const HOPE = 1.1;
/** The rung just above one that fits is tried unless it is thought to be this far over. */
const LAST_HOPE = 1.75;

/** Every quality that a budget may choose, best first. The later days always give way first. */
export function ladderOf({ asked }: Passage): Quality[] {
  const ladder = [asked];
  let { early } = asked;
  for (let next = coarser(early); next; early = next, next = coarser(next)) {
    ladder.push({ early, later: next, coarseness: 1 });
    const further = coarser(next);
    if (further) ladder.push({ early, later: further, coarseness: 1 });
    // Halving the precision saves a bit a point, which is worth it only before the grid gets poor.
    if (next.resolution >= 1) ladder.push({ early, later: further ?? next, coarseness: 2 });
  }
  ladder.push({ early, later: early, coarseness: 2 });
  return ladder;
}

function coarser({ resolution, stepHours }: Detail): Detail | undefined {
  const wider = RESOLUTIONS_DEG.find((each) => each > resolution);
  const longer = STEPS_H.find((each) => each > stepHours);
  if (longer && (!wider || stepHours < resolution * HOURS_PER_DEGREE)) {
    return { resolution, stepHours: longer };
  }
  return wider ? { resolution: wider, stepHours } : undefined;
}

/**
 * Cuts the best rung that fits. Estimates only choose what to try, and each cut corrects them: what
 * is returned has been measured.
 */
export function* bestWithin<T extends { bytes: Uint8Array }>(
  maxBytes: number,
  estimates: number[],
  cut: (rung: number) => Job<T>,
): Job<T> {
  let best: T | undefined;
  let [first, end, scale, leastBytes] = [0, estimates.length, 1, Infinity];
  while (first < end) {
    let rung = first;
    while (rung < end && estimates[rung] * scale > maxBytes * HOPE) rung++;
    if (best && estimates[end - 1] * scale > maxBytes * LAST_HOPE) break;
    rung = Math.min(rung, end - 1);
    const file = yield* cut(rung);
    scale = file.bytes.length / estimates[rung];
    leastBytes = Math.min(leastBytes, file.bytes.length);
    if (file.bytes.length <= maxBytes) [best, end] = [file, rung];
    else first = rung + 1;
  }
  if (best) return best;
  throw new CorridorError(
    "maxBytes",
    `The smallest file for this request is ${leastBytes} bytes, over the budget of ${maxBytes}. ` +
      "Raise the budget, or choose fewer days, fewer parameters or a narrower corridor.",
  );
}
