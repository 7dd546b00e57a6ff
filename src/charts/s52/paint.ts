import type { SkCanvas, SkPath } from "@shopify/react-native-skia";

import type { ChartDisplay } from "@/charts/chart";
import { type Look, lookOf } from "@/charts/s52/areas";
import { isDanger, isObstacle } from "@/charts/s52/dangers";
import { safetyOf } from "@/charts/s52/depth";
import { LINES } from "@/charts/s52/lines";
import { s52Colour } from "@/charts/s52/palette";
import { type Pattern, PATTERNS } from "@/charts/s52/patterns";
import { type Batch, TileStrokes } from "@/charts/s52/strokes";
import { MARGIN, TileEdges } from "@/charts/s52/tileEdges";
import { tracePattern } from "@/charts/s52/trace";
import { isInForce, isShownAt } from "@/charts/s52/visibility";
import type { Cell, Feature, Geometry } from "@/charts/s57/cell";
import { latAtY, lonAtX, worldX } from "@/geo/mercator";
import type { Job } from "@/jobs/job";
import { TILE_POINTS } from "@/map/camera";
import type { Graphics } from "@/map/graphics";
import { INTERSECT } from "@/map/skiaEnums";
import type { TileAddress } from "@/map/tiles";
import type { ThemeName } from "@/ui/themeName";

const TINT_ALPHA = "66";
const SAFETY_PRIORITY = 7.5;
const SAFETY_EDGES_PER_PAUSE = 200;

/** Paints a cell's areas and lines from 0 to `TILE_POINTS`. */
export function* paintCell(
  canvas: SkCanvas,
  cell: Cell,
  tile: TileAddress,
  view: ChartDisplay,
  graphics: Graphics,
): Job<void> {
  for (const copy of copiesOver(cell, tile)) {
    for (const batch of yield* traceCell(cell, copy, view)) {
      drawBatch(canvas, batch, view.style.theme, graphics);
      yield;
    }
  }
}

/** The paths of a tile, in the order of drawing. */
export function* traceCell(cell: Cell, tile: TileAddress, view: ChartDisplay): Job<Batch[]> {
  const safety = safetyOf(cell, view.style.safetyDepthM);
  const strokes = new TileStrokes(new TileEdges(cell, tile), safety.shore);
  for (const feature of featuresOver(cell, tile)) {
    if (addFeature(strokes, feature, view, safety.limitM)) yield;
  }
  for (let i = 0; i < safety.edges.length; i += SAFETY_EDGES_PER_PAUSE) {
    const edges = safety.edges.slice(i, i + SAFETY_EDGES_PER_PAUSE);
    strokes.addLine(edges, SAFETY_PRIORITY, LINES.safety);
    yield;
  }
  return strokes.inOrder();
}

/** The tile in each copy of the world in which it meets the cell, which may run on past 180°. */
function copiesOver({ bbox, edges }: Cell, tile: TileAddress): TileAddress[] {
  if (edges.length === 0) return [];
  const width = (bbox[3] - bbox[1]) / 360 + (bbox[3] < bbox[1] ? 1 : 0);
  let middle = worldX(bbox[1]) + width / 2;
  middle += Math.round(worldX(edges[0].points[0]) - middle);
  const side = 2 ** tile.zoom;
  const reach = (width * side) / 2 + 0.5 + MARGIN / TILE_POINTS;
  return [-side, 0, side]
    .map((shift) => ({ ...tile, x: tile.x + shift }))
    .filter(({ x }) => Math.abs(x + 0.5 - middle * side) <= reach);
}

export function featuresOver(cell: Cell, { zoom, x, y }: TileAddress): Feature[] {
  const side = 2 ** zoom;
  const margin = MARGIN / TILE_POINTS;
  const [west, east] = [lonAtX((x - margin) / side), lonAtX((x + 1 + margin) / side)];
  const [north, south] = [latAtY((y - margin) / side), latAtY((y + 1 + margin) / side)];
  return cell
    .search(west, south, east, north)
    .filter(({ geometry }) => geometry.kind === "area" || geometry.kind === "line")
    .sort((a, b) => a.index - b.index);
}

/** Gives whether the feature is shown. */
function addFeature(strokes: TileStrokes, feature: Feature, view: ChartDisplay, safeFromM: number) {
  // What could stop the boat keeps its extent at every scale.
  const isHazard =
    isObstacle(feature) ||
    (isDanger(feature) && !(parseFloat(feature.attributes.VALSOU) > safeFromM));
  const isShown = isHazard ? isInForce(feature, view.style.today) : isShownAt(feature, view);
  const look = isShown && lookOf(feature, safeFromM);
  if (look) addLook(strokes, feature.geometry, look);
  return Boolean(look);
}

export function addLook(strokes: TileStrokes, geometry: Geometry, look: Look): void {
  const { priority, fill, tint, pattern, line } = look;
  if (geometry.kind === "line" && line) strokes.addLine(geometry.edges, priority, LINES[line]);
  if (geometry.kind !== "area") return;
  const { rings } = geometry;
  if (fill) strokes.addArea(rings, priority, { kind: "fill", colour: fill });
  if (tint) strokes.addArea(rings, priority, { kind: "tint", colour: tint });
  if (pattern) strokes.addArea(rings, priority, { kind: "pattern", pattern: PATTERNS[pattern] });
  if (line) strokes.addOutline(rings, priority, LINES[line]);
}

export function drawBatch(
  canvas: SkCanvas,
  batch: Batch,
  theme: ThemeName,
  graphics: Graphics,
): void {
  const { ink } = batch;
  const path = graphics.skia.Path.MakeFromCmds(batch.commands);
  if (!path) throw new Error("No memory to draw a chart");
  if (ink.kind === "line") {
    canvas.drawPath(path, graphics.stroke(s52Colour(ink.style.colour, theme), ink.style.width));
  } else if (ink.kind === "pattern") {
    const paint = graphics.stroke(s52Colour(ink.pattern.colour, theme), ink.pattern.width);
    canvas.save();
    canvas.clipPath(path, INTERSECT, false);
    canvas.drawPath(patternPath(ink.pattern, graphics), paint);
    canvas.restore();
  } else {
    // Smoothed edges would let a hairline of the background through between neighbours.
    const colour = s52Colour(ink.colour, theme) + (ink.kind === "tint" ? TINT_ALPHA : "");
    canvas.drawPath(
      path,
      graphics.paint(`hard ${colour}`, colour, (paint) => paint.setAntiAlias(false)),
    );
  }
  path.dispose();
}

const patternPaths = new WeakMap<Graphics, Map<Pattern, SkPath>>();

function patternPath(pattern: Pattern, graphics: Graphics): SkPath {
  const paths = patternPaths.get(graphics) ?? new Map<Pattern, SkPath>();
  const path = paths.get(pattern) ?? graphics.skia.Path.MakeFromCmds(tracePattern(pattern));
  if (!path) throw new Error("No memory to draw a chart");
  patternPaths.set(graphics, paths.set(pattern, path));
  return path;
}
