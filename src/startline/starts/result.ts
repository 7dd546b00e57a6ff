import { wrap180, wrap360 } from "@/geo/position";
import { lineFrame } from "@/startline/engine/frame";
import type { LineEnds } from "@/startline/engine/types";
import type { Sample, StartResult } from "@/startline/starts/types";
import { SECOND_MS } from "@/units/measures";

/** Nothing is made up across a longer gap in the fixes. */
const LONGEST_GAP_MS = 4 * SECOND_MS;
/** A sample this close to a moment stands for it, when there is none on the other side. */
const SAME_MOMENT_MS = 150;

/** The boat at a moment, or null in a gap. */
export function sampleAt(track: readonly Sample[], timeMs: number): Sample | null {
  const next = track.findIndex((sample) => sample.timeMs > timeMs);
  const [from, to] = next < 0 ? [track.at(-1)] : [track[next - 1], track[next]];
  if (!from || !to || to.timeMs - from.timeMs > LONGEST_GAP_MS) {
    return [from, to].find((one) => one && Math.abs(one.timeMs - timeMs) <= SAME_MOMENT_MS) ?? null;
  }
  const share = (timeMs - from.timeMs) / (to.timeMs - from.timeMs);
  const turned = (a: number, b: number) => a + wrap180(b - a) * share;
  const direction = (a: number | null, b: number | null) =>
    a === null || b === null ? a : wrap360(turned(a, b));
  return {
    timeMs,
    lat: from.lat + (to.lat - from.lat) * share,
    lon: wrap180(turned(from.lon, to.lon)),
    sogKn:
      from.sogKn === null ? null : from.sogKn + ((to.sogKn ?? from.sogKn) - from.sogKn) * share,
    headingDeg: direction(from.headingDeg, to.headingDeg),
    twdDeg: direction(from.twdDeg, to.twdDeg),
  };
}

/** How a start went. Null if the ends are in one place. */
export function resultOf(
  ends: LineEnds,
  gunMs: number,
  track: readonly Sample[],
): StartResult | null {
  const line = lineFrame(ends);
  if (!line) return null;
  const places = track.map((sample) => ({ ...line.toLine(sample), timeMs: sample.timeMs }));
  const crossings = places.slice(1).flatMap((to, index) => {
    const from = places[index];
    const spanMs = to.timeMs - from.timeMs;
    if (from.distanceM < 0 || to.distanceM >= 0 || spanMs > LONGEST_GAP_MS) return [];
    const share = from.distanceM / (from.distanceM - to.distanceM);
    return {
      afterGunS: (from.timeMs - gunMs + spanMs * share) / SECOND_MS,
      alongLineM: from.alongLineM + (to.alongLineM - from.alongLineM) * share,
    };
  });
  const started = crossings.find(
    ({ afterGunS, alongLineM }) => afterGunS >= 0 && alongLineM >= 0 && alongLineM <= line.lengthM,
  );
  const early = crossings.filter(({ afterGunS }) => afterGunS < 0).at(-1);
  const atGun = sampleAt(track, gunMs);
  const place = atGun && line.toLine(atGun);
  return {
    lineLengthM: line.lengthM,
    distanceM: place?.distanceM ?? null,
    sogKn: atGun?.sogKn ?? null,
    earlyS: early && place && place.distanceM < 0 ? -early.afterGunS : null,
    lateS: started?.afterGunS ?? null,
    alongLineM: (started ?? place)?.alongLineM ?? null,
  };
}
