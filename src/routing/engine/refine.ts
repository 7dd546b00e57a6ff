import { binAt } from "@/boat/polar/speed";
import { clamp } from "@/geo/clamp";
import type { Job } from "@/jobs/job";
import { parallelLanes } from "@/routing/engine/lanes";
import { type Passage, type Reached, trackTo } from "@/routing/engine/passage";
import { gap, type Spot } from "@/routing/engine/plane";
import { Stepper } from "@/routing/engine/stepper";
import { MINUTE_MS } from "@/units/measures";

const LANES = 48;
const EFFORT = { lanes: LANES, coastalStride: 4, tries: 64 };
/** Lanes point along the route's run over this many steps each way, which evens out its tacks. */
const SPAN_STEPS = 6;
const MIN_STEP_MS = MINUTE_MS / 2;
/** In shifting wind a longer step tacks too seldom, which can cost 2%. */
const LONG_STEP_MS = 30 * MINUTE_MS;

/**
 * Searches again in narrow lanes that follow a known route, with shorter steps. `width`
 * is the half-width of the closest lanes, in steps. Returns an earlier arrival, or null.
 */
export function* refine(
  passage: Passage,
  known: Reached,
  width: number,
  steps: Reached[],
): Job<Reached | null> {
  const guide = new Guide(trackTo(known));
  const pacer = new Guide(steps);
  const { departureMs } = passage.request;
  const stepper = new Stepper(passage, EFFORT, known.timeMs);
  let front = [passage.departure()];
  let timeMs = departureMs;
  // When the known route was where the front is now.
  let guideMs = departureMs;

  while (front.length > 0 && timeMs < stepper.byMs) {
    const share = (guideMs - departureMs) / (known.timeMs - departureMs);
    const stepMs = Math.min(pacer.stepMsAt(share), passage.endMs - timeMs);
    guideMs = Math.min(guideMs + stepMs, known.timeMs);
    const centre = guide.at(guideMs);
    const behind = guide.at(guideMs - SPAN_STEPS * stepMs);
    const ahead = guide.at(guideMs + SPAN_STEPS * stepMs);
    const length = gap(behind.x, behind.y, ahead.x, ahead.y);
    const east = length > 0 ? (ahead.x - behind.x) / length : 0;
    const north = length > 0 ? (ahead.y - behind.y) / length : 1;
    const run = guide.pace * stepMs;
    const winners = yield* stepper.step(
      front,
      stepMs,
      parallelLanes(centre, east, north, run * width),
    );
    front = winners.filter((winner) => winner !== null);
    timeMs += stepMs;

    const middle = winners[LANES / 2] ?? winners[LANES / 2 - 1];
    if (middle) {
      const lead = ((middle.x - centre.x) * east + (middle.y - centre.y) * north) / run;
      guideMs += clamp(lead, -0.5, 1) * stepMs;
    }
    yield Math.min(1, (timeMs - departureMs) / (known.timeMs - departureMs));
  }
  return stepper.arrival;
}

/** A route that can be asked where it is at any time. */
class Guide {
  /** Its mean speed, in plane units a millisecond. */
  readonly pace: number;
  private readonly times: number[];

  constructor(private readonly track: Reached[]) {
    this.times = track.map((point) => point.timeMs);
    let length = 0;
    for (const { x, y, parent } of track) length += parent ? gap(x, y, parent.x, parent.y) : 0;
    this.pace = length / (this.times[track.length - 1] - this.times[0]);
  }

  at(timeMs: number): Spot {
    const index = binAt(this.times, timeMs);
    const from = this.track[index];
    const to = this.track[index + 1];
    if (!to || timeMs <= from.timeMs) return from;
    const share = (timeMs - from.timeMs) / (to.timeMs - from.timeMs);
    return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
  }

  /** The step to take at a share of the way: the one this route took, halved beside land or if long. */
  stepMsAt(share: number): number {
    const { times, track } = this;
    const timeMs = times[0] + share * (times[times.length - 1] - times[0]);
    // The last two legs are the approach, whose length is no guide.
    const index = clamp(binAt(times, timeMs), 0, times.length - 4);
    const coastal = track[index].coastal || track[index + 1].coastal;
    const stepMs = times[index + 1] - times[index];
    return Math.max(MIN_STEP_MS, Math.ceil(coastal || stepMs > LONG_STEP_MS ? stepMs / 2 : stepMs));
  }
}
