import type { SkCanvas } from "@shopify/react-native-skia";

import { latAtY, lonAtX } from "@/geo/mercator";
import type { Job } from "@/jobs/job";
import type { Projection, ScreenPoint } from "@/map/camera";
import { boxAround, CollisionGrid, type Labels } from "@/map/labels";
import type { Scene } from "@/map/layer";
import { toUnit, type Unit } from "@/units/preferences";
import {
  type Contour,
  contoursOf,
  type Extreme,
  extremesOf,
  softened,
} from "@/weather/layers/contours";
import { INK } from "@/weather/layers/ink";
import { cellPlacer, type Lattice, latticeOver, sampleLattice } from "@/weather/layers/viewGrid";
import type { Sampler } from "@/weather/sampler";

/** Cells grow with the forecast's own, whose straight stretches would otherwise show as kinks. */
const CELL_POINTS = { least: 12, most: 24 };
const CENTRE_REACH_CELLS = 6;
const CENTRE_PROMINENCE_HPA = 0.35;
/** Labels sit where a line crosses every so many columns or rows of the world, so they stay put. */
const LABEL_EVERY_CELLS = 9;
const SAME_LABEL_GAP_POINTS = 240;

export interface Isobars {
  lattice: Lattice;
  lines: Contour[];
  centres: (Extreme & { hpa: number })[];
}

function isobarIntervalHpa(zoom: number): number {
  return zoom < 2.5 ? 8 : zoom < 5.5 ? 4 : zoom < 7.5 ? 2 : 1;
}

export function* traceIsobars(
  projection: Projection,
  sampler: Sampler,
  timeMs: number,
  spacingDeg: number,
): Job<Isobars> {
  const spacingPoints = (spacingDeg / 360) * projection.worldPoints;
  const cellPoints = spacingPoints > CELL_POINTS.most ? CELL_POINTS.most : CELL_POINTS.least;
  const lattice = latticeOver(projection, cellPoints, 3);
  const grid = softened(yield* sampleLattice(lattice, sampler, timeMs, false));
  const lines = contoursOf(grid, isobarIntervalHpa(projection.camera.zoom));
  yield;
  const centres = extremesOf(grid, CENTRE_REACH_CELLS, CENTRE_PROMINENCE_HPA).map((rough) =>
    pinpoint(rough, lattice, sampler, timeMs),
  );
  return { lattice, lines, centres };
}

/** The lattice is coarse and softened, so a centre's place and depth come from the forecast. */
function pinpoint(rough: Extreme, { left, top, cell }: Lattice, sampler: Sampler, timeMs: number) {
  const out = new Float64Array(2);
  let best = { ...rough, hpa: -rough.sign * Infinity };
  for (const step of [1 / 3, 1 / 9, 1 / 27]) {
    const from = best;
    for (let i = 0; i < 49; i++) {
      const x = from.x + ((i % 7) - 3) * step;
      const y = from.y + (Math.floor(i / 7) - 3) * step;
      const lat = latAtY(top + (y + 0.5) * cell);
      if (!sampler.read(lat, lonAtX(left + (x + 0.5) * cell), timeMs, out)) continue;
      if (rough.sign * (out[0] - best.hpa) > 0) best = { x, y, sign: rough.sign, hpa: out[0] };
    }
  }
  return best;
}

export function drawIsobars(
  canvas: SkCanvas,
  scene: Scene,
  { lattice, lines, centres }: Isobars,
  labels: Labels,
  unit: Unit,
): void {
  const { graphics, projection } = scene;
  const ink = INK[scene.theme];
  const place = cellPlacer(lattice, projection);
  const builder = graphics.skia.PathBuilder.Make();
  for (const { points } of lines) {
    // Curves from the middle of each piece to the middle of the next round off the corners.
    let corner = place(points[0]);
    builder.moveTo(corner.x, corner.y);
    for (let i = 1; i < points.length; i++) {
      const next = place(points[i]);
      builder.quadTo(corner.x, corner.y, (corner.x + next.x) / 2, (corner.y + next.y) / 2);
      corner = next;
    }
    builder.lineTo(corner.x, corner.y);
  }
  const path = builder.detach();
  canvas.drawPath(path, graphics.stroke(ink.isobar, 1));
  path.dispose();
  builder.dispose();

  const figure = (hpa: number) => toUnit(hpa, unit).toFixed(unit.decimals > 1 ? unit.decimals : 0);
  for (const centre of centres) {
    const at = place(centre);
    const [letter, color] = centre.sign > 0 ? ["H", ink.high] : ["L", ink.low];
    const style = { color, halo: ink.halo, weight: "bold" } as const;
    if (!labels.place(letter, at, { ...style, size: 20 })) continue;
    labels.place(figure(centre.hpa), { x: at.x, y: at.y + 20 }, { ...style, size: 11 });
  }
  const taken = new Map<number, CollisionGrid>();
  for (const { level, points } of lines) {
    const same = taken.get(level) ?? new CollisionGrid();
    taken.set(level, same);
    for (const at of labelPlaces(lattice, points).map(place)) {
      const room = boxAround(at, SAME_LABEL_GAP_POINTS);
      if (!projection.holds(at) || !same.isFree(room)) continue;
      const style = { size: 11, color: ink.label, halo: ink.halo };
      if (labels.place(figure(level), at, style)) same.reserve(room);
    }
  }
}

function labelPlaces({ left, top, cell }: Lattice, points: ScreenPoint[]): ScreenPoint[] {
  const [column, row] = [Math.round(left / cell), Math.round(top / cell)];
  return points.filter(
    ({ x, y }) => (x + column) % LABEL_EVERY_CELLS === 0 || (y + row) % LABEL_EVERY_CELLS === 0,
  );
}
