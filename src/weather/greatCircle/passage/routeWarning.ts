import { toLinkParam } from "@/geo/link";
import type { GeoPoint } from "@/geo/position";
import type { Job } from "@/jobs/job";
import { Forecast, RIVAL_RUN_MS } from "@/weather/forecast";
import { type Corridor, corridorContains } from "@/weather/greatCircle/corridor";
import { corridorOf } from "@/weather/greatCircle/section";

/** A route in the outer tenth of the half-width has been shaped by the edge. */
const CLEAR_SHARE = 0.9;
const WIDENING = 2;

export interface TimedPoint extends GeoPoint {
  timeMs: number;
}

export interface CorridorWarning {
  kind: "outside" | "edge" | "window";
  message: string;
  /** What to ask for instead. */
  wider: Pick<Corridor, "via" | "halfWidthNm">;
}

const MESSAGES = {
  outside: "An end of this routing is outside the corridor, where there is no recent forecast.",
  edge: "This route runs along the corridor's edge. A quicker or safer way may lie outside it.",
  window:
    "This routing reaches the end of the window that follows the boat. " +
    "The file was cut for other speeds or another departure.",
};

/** Whether a corridor held a routing back. `route` is as far as it got, and may be empty. */
export function* corridorWarning(
  forecast: Forecast,
  { from, to, departureMs }: { from: GeoPoint; to: GeoPoint; departureMs: number },
  route: readonly TimedPoint[],
): Job<CorridorWarning | null> {
  const cut = forecast.files
    .flatMap((file) => {
      const corridor = corridorOf(file.index);
      const alone = new Forecast([file]);
      const range = alone.timeRange("wind");
      const runTimeMs = alone.onlyOrigin("wind")?.runTimeMs ?? 0;
      return corridor && range ? { corridor, runTimeMs, ...range } : [];
    })
    .sort((a, b) => b.runTimeMs - a.runTimeMs);
  const track = route.length > 0 ? route : [{ ...from, timeMs: departureMs }];

  // A file for another passage or another week is not the cause.
  const used = cut.filter(
    ({ corridor, fromMs, toMs }) =>
      track.some(({ timeMs }) => timeMs >= fromMs && timeMs <= toMs) &&
      [to, ...track].some((point) => corridorContains(corridor, point)),
  );
  if (used.length === 0) return null;

  const ordinary = new Forecast(forecast.files.filter(({ index }) => !corridorOf(index)));
  /** An outdated run is no stand-in for the corridor's wind. */
  function* hasOtherWind({ lat, lon, timeMs }: TimedPoint): Job<boolean> {
    const sampler = yield* ordinary.sampler("wind", timeMs, timeMs);
    const origin = sampler.trace(lat, lon, timeMs, new Float64Array(2));
    return !!origin && origin.runTimeMs >= used[0].runTimeMs - RIVAL_RUN_MS;
  }
  const warning = (kind: CorridorWarning["kind"], { via, halfWidthNm }: Corridor) => ({
    kind,
    message: MESSAGES[kind],
    wider: { via, halfWidthNm: halfWidthNm * WIDENING },
  });

  const ends = [track[0], { ...to, timeMs: track[track.length - 1].timeMs }];
  for (const end of ends) {
    if (used.some(({ corridor }) => corridorContains(corridor, end))) continue;
    if (yield* hasOtherWind(end)) continue;
    return warning("outside", { ...used[0].corridor, via: [from, to] });
  }
  for (const point of track) {
    const cores = used
      .filter(({ fromMs, toMs }) => point.timeMs >= fromMs && point.timeMs <= toMs)
      .map(({ corridor }) => ({ ...corridor, halfWidthNm: corridor.halfWidthNm * CLEAR_SHARE }));
    const isClear = cores.some((core) => corridorContains(core, point, point.timeMs));
    if (cores.length === 0 || isClear || (yield* hasOtherWind(point))) continue;
    const isOnTrack = cores.some((core) => corridorContains(core, point));
    return warning(isOnTrack ? "window" : "edge", used[0].corridor);
  }
  return null;
}

export function widerRequestLink({ wider }: CorridorWarning): string {
  const via = wider.via.map(toLinkParam).join(";");
  return `/weather/corridor?via=${via}&halfWidthNm=${wider.halfWidthNm}`;
}
