import type { ChartStyle } from "@/charts/chart";
import { classOf, hasAny, numberOf } from "@/charts/s52/aids/attributes";
import { isDepthArea, leastDepthM } from "@/charts/s52/depth";
import { edgesOf, encloses, type Spot, spotAt } from "@/charts/s52/marksAnchors";
import { isDoubtful, soundingSymbol } from "@/charts/s52/soundings";
import type { ChartSymbol } from "@/charts/s52/symbol";
import { oval, pen, sketch, solid } from "@/charts/s52/symbolPen";
import type { Cell, Feature } from "@/charts/s57/cell";
import { latAtY, lonAtX } from "@/geo/mercator";

const DANGERS = new Set(["UWTROC", "WRECKS", "OBSTRN"]);
const OBSTACLES = new Set("LNDARE SLCONS CAUSWY OFSPLF BRIDGE CBLOHD PIPOHD CONVYR".split(" "));

export const isDanger = (feature: Feature) => DANGERS.has(classOf(feature));

/**
 * What stands in a boat's way or a mast's. SCAMIN does not hide it, since offices set that as low
 * as twice the cell's scale, and the quilt shows a cell at four times and more.
 */
export const isObstacle = (feature: Feature) => OBSTACLES.has(classOf(feature));

const DOTS = [1.2, 1.8];
const ring = (path: string) => pen(path, "CHBLK", 1.2, DOTS);
const dangerLine = (path: string) => [solid(path, "DEPVS"), ring(path)];
const WRECK = pen("M-7 0H7M0-4.5V4.5M-4-2.5V2.5M4-2.5V2.5");
const CROSS = pen("M-4.5 0H4.5M0-4.5V4.5", "CHBLK", 1.3);
const CORNERS = [-3, 3].flatMap((x) => [oval(0.9, 0.9, x, -3), oval(0.9, 0.9, x, 3)]).join("");

export const ISOLATED_DANGER = sketch(
  "isolated danger",
  20,
  solid("M-3.7-9h7.4L9-3.7v7.4L3.7 9h-7.4L-9 3.7v-7.4z", "ISDNG"),
  pen("M-4-4L4 4M4-4L-4 4", "DEPDW", 2.2),
);
const SUNKEN_ROCK = sketch("sunken rock", 17, ...dangerLine(oval(7)), CROSS);
const ROCK_AWASH = sketch("rock awash", 12, CROSS, solid(CORNERS));
const DRYING_ROCK = sketch("drying rock", 12, pen("M-5 0H5M-2.6-4.4L2.6 4.4M2.6-4.4L-2.6 4.4"));
const ISLET = sketch("dry obstruction", 10, solid(oval(3.5), "LANDA"), pen(oval(3.5)));
const DRYING = sketch("drying obstruction", 15, solid(oval(6), "DEPIT"), ring(oval(6)));
const OBSTRUCTION = sketch("obstruction", 15, ...dangerLine(oval(6)));
const FOUL_GROUND = sketch("foul ground", 14, pen("M-1-5L-3 5M3-5L1 5M-5-2H5.5M-5.5 2H5", "CHGRD"));
const DEEP_WRECK = sketch("wreck", 17, WRECK);
const DANGEROUS_WRECK = sketch("dangerous wreck", 23, ...dangerLine(oval(10, 7)), WRECK);
const STRANDED_WRECK = sketch(
  "stranded wreck",
  22,
  solid("M-6 2L-9-5L7 2z"),
  pen("M-9 2H9M-1-1L2-8"),
);

/** The least depth of each depth area that a feature lies in or touches. */
function depthsBeneath(feature: Feature, cell: Cell, anchor: Spot): number[] {
  const edges = edgesOf(feature.geometry).map(({ edge }) => edge);
  const spots = [anchor];
  for (const { points } of edges) {
    const stride = 2 * Math.ceil(points.length / 16);
    for (let i = 0; i < points.length; i += stride) spots.push(spotAt(points[i], points[i + 1]));
  }
  const found = new Map<Feature, number>();
  for (const spot of spots) {
    const [lon, lat] = [lonAtX(spot.x), latAtY(spot.y)];
    for (const area of cell.search(lon - 1e-7, lat - 1e-7, lon + 1e-7, lat + 1e-7)) {
      if (!isDepthArea(area) || found.has(area)) continue;
      const outline = edgesOf(area.geometry);
      const touches = edges.length > 0 && outline.some(({ edge }) => edges.includes(edge));
      if (touches || encloses(outline, spot)) found.set(area, leastDepthM(area));
    }
  }
  return [...found.values()];
}

/** The depth to reckon with where none is charted: the worst that the other attributes allow. */
function assumedDepthM(feature: Feature, beneath: number[]): number {
  const seabedM = beneath.length > 0 ? Math.min(...beneath) : null;
  const submerged = hasAny(feature, "WATLEV", [3]);
  if (submerged && seabedM !== null && hasAny(feature, "EXPSOU", [1, 3])) return seabedM;
  if (feature.class === "WRECKS") {
    if (hasAny(feature, "CATWRK", [1])) return Math.max(20.1, (seabedM ?? 0) - 66);
    return hasAny(feature, "WATLEV", [3, 5]) ? 0 : -15;
  }
  if (submerged || hasAny(feature, "CATOBS", [6])) return 0.01;
  return hasAny(feature, "WATLEV", [5]) ? 0 : -15;
}

/** Of dangers that crowd each other, the one with the least of this is drawn. */
export function worstDepthM(feature: Feature): number {
  const isFoulGround = hasAny(feature, "CATOBS", [7]);
  return numberOf(feature, "VALSOU") ?? (isFoulGround ? Infinity : assumedDepthM(feature, []));
}

/** Whether it is a hazard in water that the depth shades call safe. It then shows at any scale. */
export function liesInSafeWater(
  feature: Feature,
  cell: Cell,
  anchor: Spot,
  safetyDepthM: number,
  safeWaterM: number,
): boolean {
  const chartedM = numberOf(feature, "VALSOU");
  if (chartedM !== null && chartedM > safetyDepthM) return false;
  const beneath = depthsBeneath(feature, cell, anchor);
  if (!beneath.some((depthM) => depthM >= safeWaterM)) return false;
  return (chartedM ?? assumedDepthM(feature, beneath)) <= safetyDepthM;
}

export function isAlwaysDry(feature: Feature): boolean {
  return hasAny(feature, "WATLEV", [1, 2]);
}

/** The symbols of a rock, wreck or obstruction that is not drawn as an isolated danger. */
export function dangerSymbols(feature: Feature, style: ChartStyle): ChartSymbol[] {
  const { geometry } = feature;
  const depthM = numberOf(feature, "VALSOU");
  if (depthM !== null) {
    const quality = geometry.kind === "point" ? geometry.quality : 0;
    const figure = soundingSymbol(depthM, style, isDoubtful(feature, quality));
    if (geometry.kind !== "point") return [figure];
    const radius = Math.max(9, figure.sizePoints / 2 + 2.5);
    const outline = oval(radius, 9.5);
    const shade = depthM < 0 ? "DEPIT" : depthM <= style.safetyDepthM ? "DEPVS" : null;
    const inks = shade ? [solid(outline, shade), ring(outline)] : [ring(outline)];
    return [sketch(`danger line ${radius} ${shade}`, 2 * radius + 3, ...inks), figure];
  }
  const level = (...codes: number[]) => hasAny(feature, "WATLEV", codes);
  if (feature.class === "WRECKS") {
    if (level(1, 2, 4, 5) || hasAny(feature, "CATWRK", [4, 5])) return [STRANDED_WRECK];
    return [hasAny(feature, "CATWRK", [1]) ? DEEP_WRECK : DANGEROUS_WRECK];
  }
  if (feature.class === "UWTROC") {
    return [level(3) ? SUNKEN_ROCK : level(5) ? ROCK_AWASH : DRYING_ROCK];
  }
  if (hasAny(feature, "CATOBS", [7])) return [FOUL_GROUND];
  if (geometry.kind !== "point") return [];
  return [level(1, 2) ? ISLET : level(4, 5) ? DRYING : OBSTRUCTION];
}
