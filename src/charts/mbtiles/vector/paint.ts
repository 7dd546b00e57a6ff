import type { SkCanvas } from "@shopify/react-native-skia";

import type { ChartDisplay } from "@/charts/chart";
import type { VectorContent } from "@/charts/mbtiles/vector/content";
import { ABOVE_CHART, generalLook } from "@/charts/mbtiles/vector/looks";
import { safetyContourM } from "@/charts/s52/depth";
import { LINES } from "@/charts/s52/lines";
import { addLook, drawBatch, featuresOver, traceCell } from "@/charts/s52/paint";
import { s52Colour } from "@/charts/s52/palette";
import { TileStrokes } from "@/charts/s52/strokes";
import { TileEdges } from "@/charts/s52/tileEdges";
import type { Cell } from "@/charts/s57/cell";
import type { Job } from "@/jobs/job";
import { TILE_POINTS } from "@/map/camera";
import type { Graphics } from "@/map/graphics";
import { INTERSECT } from "@/map/skiaEnums";
import type { TileAddress } from "@/map/tiles";

const strokesOf = (cell: Cell, tile: TileAddress) =>
  new TileStrokes(new TileEdges(cell, tile), new Uint8Array(cell.edges.length));

/** Paints what a stored tile has over `tile`, which may be of any zoom. */
export function* paintContent(
  canvas: SkCanvas,
  content: VectorContent,
  tile: TileAddress,
  view: ChartDisplay,
  graphics: Graphics,
): Job<void> {
  const { nautical, general } = content;
  const [below, above] = [strokesOf(general, tile), strokesOf(general, tile)];
  for (const { class: layer, geometry, index } of featuresOver(general, tile)) {
    const look = generalLook(layer, geometry.kind === "area");
    addLook(look.priority < ABOVE_CHART ? below : above, geometry, look);
    if (index % 16 === 0) yield;
  }
  const batches = [
    ...below.inOrder(),
    ...(yield* traceCell(nautical, tile, view)),
    ...safetyContour(nautical, tile, view.style.safetyDepthM).inOrder(),
    ...above.inOrder(),
  ];
  const { theme } = view.style;
  const size = 2 ** (tile.zoom - content.tile.zoom);
  const [x, y] = [content.tile.x * size - tile.x, content.tile.y * size - tile.y];
  const saved = canvas.save();
  if (size < 1) {
    const side = size * TILE_POINTS;
    const square = graphics.skia.XYWHRect(x * TILE_POINTS, y * TILE_POINTS, side, side);
    canvas.clipRect(square, INTERSECT, false);
  }
  if (content.isOnLand) canvas.drawPaint(graphics.fill(s52Colour("LANDA", theme)));
  for (const batch of batches) {
    drawBatch(canvas, batch, theme, graphics);
    yield;
  }
  canvas.restoreToCount(saved);
}

/** Areas in tiles share no edges, so the contour is known by its depth alone. */
function safetyContour(cell: Cell, tile: TileAddress, safetyDepthM: number): TileStrokes {
  const strokes = strokesOf(cell, tile);
  const contourM = safetyContourM(cell, safetyDepthM);
  for (const { class: acronym, attributes, geometry } of featuresOver(cell, tile)) {
    if (acronym !== "DEPCNT" || geometry.kind !== "line") continue;
    if (parseFloat(attributes.VALDCO) === contourM)
      strokes.addLine(geometry.edges, 1, LINES.safety);
  }
  return strokes;
}
