import type { SkCanvas } from "@shopify/react-native-skia";

import { boundedCache } from "@/bytes/cache";
import { paintCoast } from "@/charts/base/coast";
import { BaseChartFile, type OpenSource } from "@/charts/base/file";
import { type BaseTile, type Level, levelFor, type Place, slotOf } from "@/charts/base/format";
import { drawGraticule } from "@/charts/base/graticule";
import { drawNames, isNamedAt, NAME_MARGIN_POINTS } from "@/charts/base/names";
import { BASE_PALETTES } from "@/charts/base/palette";
import type { Job } from "@/jobs/job";
import { Projection } from "@/map/camera";
import type { MapLayer, Scene } from "@/map/layer";
import {
  drawTiles,
  prepareTiles,
  type TileContent,
  tilesInView,
  tileZoomOf,
  wrapTile,
} from "@/map/tiles";

/** Enough for a desktop's view of the most broken coast. */
const stored = boundedCache<BaseTile>("baseChart", (tile) => bytesOf(tile));
let fileCount = 0;

/**
 * The world's sea, land, graticule and coastal towns. It is opaque, so it goes first.
 * A bare one, for a thumbnail, has only sea and land.
 */
export function baseChartLayer(openSource: OpenSource, { isBare = false } = {}): MapLayer {
  const file = new BaseChartFile(openSource);
  const serial = fileCount++;
  let places: Place[] = [];

  function* storedTile(level: Level, x: number, y: number): Job<BaseTile> {
    const key = `${serial} ${slotOf(level, x, y)}`;
    let tile = stored.get(key);
    if (!tile) stored.set(key, (tile = yield* file.read(level, x, y)));
    return tile;
  }

  function* placesAround({ camera, size }: Projection): Job<Place[]> {
    const around = new Projection(camera, {
      width: size.width + 2 * NAME_MARGIN_POINTS,
      height: size.height + 2 * NAME_MARGIN_POINTS,
    });
    const level = levelFor(tileZoomOf(around));
    const side = 2 ** level.zoom;
    const found: Place[] = [];
    const seen = new Set<number>();
    for (const { x, y } of tilesInView(around, level.zoom).map(wrapTile)) {
      if (seen.has(y * side + x)) continue;
      seen.add(y * side + x);
      for (const place of (yield* storedTile(level, x, y)).places) {
        if (!isNamedAt(place, camera.zoom)) continue;
        const [inX, inY] = [place.x / level.extent, place.y / level.extent];
        found.push({ ...place, x: (x + inX) / side, y: (y + inY) / side });
      }
    }
    return found.sort((a, b) => b.population - a.population || a.x - b.x);
  }

  const landOf = ({ graphics, theme }: Scene): TileContent => ({
    key: `${isBare ? "bare" : "base"} ${theme}`,
    *paint(canvas, tile) {
      const level = levelFor(tile.zoom);
      const shift = tile.zoom - level.zoom;
      const { polygons } = yield* storedTile(level, tile.x >> shift, tile.y >> shift);
      return yield* paintCoast(canvas, graphics, BASE_PALETTES[theme], { level, polygons }, tile);
    },
  });

  return {
    title: "Base chart",
    *prepare(scene, preparation) {
      if (!isBare) places = yield* placesAround(scene.projection);
      preparation.show();
      yield* prepareTiles(landOf(scene), scene, preparation);
    },
    draw(canvas, scene) {
      const palette = BASE_PALETTES[scene.theme];
      canvas.drawPaint(scene.graphics.fill(palette.sea));
      drawSouthPole(canvas, scene, palette.land);
      drawTiles(canvas, landOf(scene), scene, palette.undrawn);
      if (isBare) return;
      drawGraticule(canvas, scene, palette.graticule);
      drawNames(canvas, scene, places, palette);
    },
  };
}

/** Carries Antarctica on past the projection's edge, which the widest views show. */
function drawSouthPole(canvas: SkCanvas, { graphics, projection }: Scene, color: string): void {
  if (projection.worldRect.bottom < 1) return;
  const edge = projection.worldToScreen(projection.camera.x, 1);
  const far = 2 * (projection.size.width + projection.size.height);
  canvas.save();
  canvas.translate(edge.x, edge.y);
  canvas.rotate(-projection.camera.upDeg, 0, 0);
  canvas.drawRect({ x: -far, y: -1, width: 2 * far, height: far }, graphics.fill(color));
  canvas.restore();
}

function bytesOf({ polygons, places }: BaseTile): number {
  const objectBytes = 128;
  const ringBytes = polygons.flat().reduce((sum, ring) => sum + objectBytes + 4 * ring.length, 0);
  return ringBytes + objectBytes * (places.length + 1);
}
