import { geoPointSchema } from "@/api/forecasts";
import { clamp } from "@/geo/clamp";
import { type GeoPoint, wrap180 } from "@/geo/position";
import { bearingDeg, distanceM } from "@/geo/sphere";
import { METRES_PER_NM } from "@/units/measures";
import { alongAndAcross, corridorLengthM } from "@/weather/greatCircle/corridor";

/** A route's bends of under a sixtieth of its length make no difference to its weather. */
const BEND = { share: 1 / 60, leastM: 3 * METRES_PER_NM, mostM: 15 * METRES_PER_NM };
/** A boat this near to a track is taken to be sailing it. */
const ON_PASSAGE_M = 150 * METRES_PER_NM;
/** Legs whose distances from the boat differ by less than this are equally near. */
const TIE_M = 10 * METRES_PER_NM;

/** To about half a mile, since a request's every byte is airtime too. */
export function rounded({ lat, lon }: GeoPoint): GeoPoint {
  return { lat: Number(lat.toFixed(2)), lon: Number(lon.toFixed(2)) };
}

/** Douglas and Peucker's thinning, against great circles and not lines on a plane. */
function thinned(points: readonly GeoPoint[], bendM: number): readonly GeoPoint[] {
  if (points.length < 3) return points;
  const via = [points[0], points[points.length - 1]];
  const offsM = points.map((point) => Math.abs(alongAndAcross({ via }, point).acrossM));
  const worst = offsM.reduce((best, offM, at) => (offM > offsM[best] ? at : best), 0);
  if (offsM[worst] < bendM) return via;
  return [
    ...thinned(points.slice(0, worst + 1), bendM),
    ...thinned(points.slice(worst), bendM).slice(1),
  ];
}

/** The `via` of a link to the request sheet. */
export function viaText(points: readonly GeoPoint[]): string {
  const shareM = corridorLengthM({ via: points }) * BEND.share;
  return thinned(points, clamp(shareM, BEND.leastM, BEND.mostM))
    .map(rounded)
    .map(({ lat, lon }) => `${lat},${lon}`)
    .join(";");
}

/** Null if any of the points is not a position. */
export function viaFromText(text: string): GeoPoint[] | null {
  const via: GeoPoint[] = [];
  for (const pair of text.split(";")) {
    const [lat, lon, ...more] = pair.split(",").map((part) => (part.trim() ? Number(part) : NaN));
    const point = geoPointSchema.safeParse({ lat, lon }).data;
    if (!point || more.length > 0) return null;
    via.push(rounded(point));
  }
  return via;
}

/** The boat, then the points that it has yet to pass. Its course tells out from home. */
export function trackAhead(via: readonly GeoPoint[], boat: GeoPoint, cogDeg?: number | null) {
  const legs = via.slice(1).map((end, at) => {
    const { alongM, acrossM } = alongAndAcross({ via: [via[at], end] }, boat);
    const isPassed = alongM > distanceM(via[at], end) - 1;
    const isAhead = cogDeg != null && Math.abs(wrap180(bearingDeg(boat, end) - cogDeg)) < 90;
    return { at, offM: Math.abs(acrossM), isPassed, isAhead };
  });
  const leastM = Math.min(...legs.map(({ offM }) => offM));
  const near = legs.filter(({ offM }) => offM <= leastM + TIE_M);
  const open = near.filter(({ isPassed }) => !isPassed);
  const leg = open.find(({ isAhead }) => isAhead) ?? open[0] ?? near[near.length - 1];
  return [rounded(boat), ...via.slice(leg.at + 1)];
}

/** What is left to route: from the boat if it is on the passage, or else from the start. */
export function passageEnds(via: readonly GeoPoint[], boat: GeoPoint | null) {
  const isUnderWay = boat && Math.abs(alongAndAcross({ via }, boat).acrossM) < ON_PASSAGE_M;
  const { lat, lon } = isUnderWay ? boat : via[0];
  return { from: { lat, lon }, to: via[via.length - 1] };
}

/** Where a tapped point goes: into the leg that it lies beside, or else at the end. */
export function placeFor(via: readonly GeoPoint[], at: GeoPoint): number {
  if (via.length < 2) return via.length;
  const { alongM } = alongAndAcross({ via }, at);
  let sailedM = 0;
  for (let end = 1; end < via.length && alongM > 0; end++) {
    sailedM += distanceM(via[end - 1], via[end]);
    if (alongM < sailedM - 1) return end;
  }
  return via.length;
}

/** Short enough for a file's name: "38.5°N 28.6°W". */
export function destinationOf(via: readonly GeoPoint[]): string {
  const { lat, lon } = via[via.length - 1];
  const degrees = (deg: number) => `${Number(Math.abs(deg).toFixed(1))}°`;
  return `${degrees(lat)}${lat < 0 ? "S" : "N"} ${degrees(lon)}${lon < 0 ? "W" : "E"}`;
}
