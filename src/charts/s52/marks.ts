import type { ChartMarks, ChartStyle, ChartDisplay } from "@/charts/chart";
import { SECTOR_REACH_POINTS } from "@/charts/s52/aids/sectors";
import { safetyContourM } from "@/charts/s52/depth";
import { edgesOf, type Spot, spotsAlong, spotsInWindow } from "@/charts/s52/marksAnchors";
import { type DrawList, type ListedMark, readyMarks } from "@/charts/s52/marksDraw";
import { type FeatureMark, planMark } from "@/charts/s52/marksPlan";
import { cellSoundings, type Sounding, thinSoundings } from "@/charts/s52/soundings";
import { graceOf, isShownAt, SCAMIN_GRACE, SOUNDING_GRACE } from "@/charts/s52/visibility";
import type { Cell, Feature } from "@/charts/s57/cell";
import { latAtY, lonAtX } from "@/geo/mercator";
import type { Job } from "@/jobs/job";
import { type Projection, TILE_POINTS } from "@/map/camera";
import type { Scene } from "@/map/layer";

const MARGIN_POINTS = 2 * SECTOR_REACH_POINTS;
/** An area or line smaller than this on the screen has no room for a mark or a figure. */
const MIN_AREA_POINTS = 28;
const MIN_CONTOUR_POINTS = 120;
const LABEL_SPACING_POINTS = 300;
const LATTICE_POINTS = 64;
const SPARSE_GAP_POINTS = 16;
/** The share of a scene that is sure to be on the screen, clear of the controls. */
const WINDOW_SHARE = 0.6;
/** Areas that are marked once only, since their marks inform and do not warn. */
const STAYS_PUT = /^(LND|BUAARE|SBDARE|HRBFAC|SMCFAC|WEDKLP|BRIDGE|CONVYR)/;

/** What is worked out once for a cell in one style. */
interface Plan {
  key: string;
  safeWaterM: number;
  marks: Map<Feature, FeatureMark | null>;
  soundings?: Sounding[];
  thinned?: { key: string; kept: Sounding[] };
}

const plans = new WeakMap<Cell, Plan>();

function planFor(cell: Cell, style: ChartStyle): Plan {
  const key = JSON.stringify({ ...style, theme: null });
  let plan = plans.get(cell);
  if (plan?.key !== key) {
    const { safetyDepthM } = style;
    const safeWaterM = Math.min(safetyDepthM, safetyContourM(cell, safetyDepthM));
    plans.set(cell, (plan = { key, safeWaterM, marks: new Map() }));
  }
  return plan;
}

/** The places for a mark in this view: each entry is one showing, with its choice of spots. */
function showings(mark: FeatureMark, projection: Projection): Spot[][] {
  const { feature, anchor, extent } = mark;
  if (!extent || mark.role === "aid" || mark.role === "light") return [[anchor]];
  const { camera, size, worldPoints } = projection;
  const across = worldPoints * Math.max(extent.right - extent.left, extent.bottom - extent.top);
  const isVital = mark.role === "danger" || mark.captions.some(({ rank }) => rank >= 9);
  const least = /^(DEPCNT|DRGARE)/.test(feature.class) ? MIN_CONTOUR_POINTS : MIN_AREA_POINTS;
  if (across < least && !isVital && !feature.class.startsWith("#")) return [];
  const steadyPoints = TILE_POINTS * 2 ** Math.floor(camera.zoom);
  const edges = edgesOf(feature.geometry);
  if (feature.geometry.kind === "line") {
    return spotsAlong(edges, LABEL_SPACING_POINTS / steadyPoints).map((spot) => [spot]);
  }
  if (across < 3 * LATTICE_POINTS || STAYS_PUT.test(feature.class)) return [[anchor]];
  const x = camera.x + Math.round(anchor.x - camera.x);
  const [width, height] = camera.upDeg
    ? [Math.min(size.width, size.height), Math.min(size.width, size.height)]
    : [size.width, size.height];
  const [halfX, halfY] = [width, height].map((side) => (side * WINDOW_SHARE) / 2 / worldPoints);
  const window = {
    left: x - halfX,
    right: x + halfX,
    top: camera.y - halfY,
    bottom: camera.y + halfY,
  };
  const spots = spotsInWindow(edges, window, LATTICE_POINTS / steadyPoints).slice(0, 8);
  const isInWindow = Math.abs(anchor.x - x) < halfX && Math.abs(anchor.y - camera.y) < halfY;
  return [isInWindow ? [anchor, ...spots] : [...spots, anchor]];
}

function* shownSoundings(
  cell: Cell,
  plan: Plan,
  zoom: number,
  view: ChartDisplay,
): Job<Sounding[]> {
  const all = (plan.soundings ??= yield* cellSoundings(cell, view.style));
  const within = (grace: number) => {
    const closer = { ...view, scale: view.scale / grace };
    return cell.features.filter(
      (each) => each.geometry.kind === "soundings" && isShownAt(each, closer),
    );
  };
  const features = new Set(within(SOUNDING_GRACE));
  const gap = within(SCAMIN_GRACE).length > 0 ? undefined : SPARSE_GAP_POINTS;
  const steadyZoom = Math.floor(zoom * 4) / 4;
  const key = `${steadyZoom} ${features.size} ${gap}`;
  if (plan.thinned?.key !== key) {
    const shown = all.filter(({ feature }) => features.has(feature));
    plan.thinned = { key, kept: yield* thinSoundings(shown, TILE_POINTS * 2 ** steadyZoom, gap) };
  }
  return plan.thinned.kept;
}

/** What a cell shows in and around a scene, lowest priority first. */
export function* drawListOf(
  cell: Cell,
  { projection }: Pick<Scene, "projection">,
  view: ChartDisplay,
): Job<DrawList> {
  const plan = planFor(cell, view.style);
  const margin = MARGIN_POINTS / projection.worldPoints;
  const { left, top, right, bottom } = projection.worldRect;
  const [west, east] = [lonAtX(left - margin), lonAtX(right + margin)];
  const nearby = cell.search(west, latAtY(bottom + margin), east, latAtY(top - margin));
  const marks: ListedMark[] = [];
  for (let i = 0; i < nearby.length; i++) {
    if (i % 32 === 31) yield;
    const feature = nearby[i];
    let mark = plan.marks.get(feature);
    if (mark === undefined) {
      plan.marks.set(feature, (mark = planMark(feature, cell, view.style, plan.safeWaterM)));
    }
    if (!mark) continue;
    const grace = mark.atEveryScale ? Infinity : mark.role === "other" ? 1 : graceOf(feature);
    if (!isShownAt(feature, { style: view.style, scale: view.scale / grace })) continue;
    for (const spots of showings(mark, projection)) marks.push({ mark, spots });
  }
  // The index gives features in an order that depends on the view.
  marks.sort(
    ({ mark: a }, { mark: b }) => a.priority - b.priority || a.feature.index - b.feature.index,
  );
  const { camera } = projection;
  const all = view.style.soundings ? yield* shownSoundings(cell, plan, camera.zoom, view) : [];
  const soundings = all.filter(
    ({ x, y }) =>
      y > top - margin &&
      y < bottom + margin &&
      Math.abs(x - camera.x - Math.round(x - camera.x)) < (right - left) / 2 + margin,
  );
  return { marks, soundings, safetyDepthM: view.style.safetyDepthM };
}

export function* cellMarks(cell: Cell, scene: Scene, view: ChartDisplay): Job<ChartMarks> {
  return yield* readyMarks(yield* drawListOf(cell, scene, view), scene);
}
