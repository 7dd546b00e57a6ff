import { LRUCache } from "lru-cache";

import { paintCoast } from "@/charts/base/coast";
import { BaseChartFile, type OpenSource } from "@/charts/base/file";
import { type BaseTile, type Level, levelFor, type Place, slotOf } from "@/charts/base/format";
import { drawGraticule } from "@/charts/base/graticule";
import { drawNames, NAME_MARGIN_POINTS } from "@/charts/base/names";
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

/** Enough for the largest view, at about 20 KB each on a coast. */
const STORED_TILES_KEPT = 48;

/** The world's sea, land, graticule and coastal towns. It is opaque, so it goes first. */
export function baseChartLayer(openSource: OpenSource): MapLayer {
  const file = new BaseChartFile(openSource);
  const stored = new LRUCache<number, BaseTile>({ max: STORED_TILES_KEPT });
  let places: Place[] = [];

  function* storedTile(level: Level, x: number, y: number): Job<BaseTile> {
    const slot = slotOf(level, x, y);
    const tile = stored.get(slot) ?? (yield* file.read(level, x, y));
    stored.set(slot, tile);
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
        const [inX, inY] = [place.x / level.extent, place.y / level.extent];
        found.push({ ...place, x: (x + inX) / side, y: (y + inY) / side });
      }
    }
    return found.sort((a, b) => b.population - a.population || a.x - b.x);
  }

  const landOf = ({ graphics, theme }: Scene): TileContent => ({
    key: `base ${theme}`,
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
      places = yield* placesAround(scene.projection);
      preparation.show();
      yield* prepareTiles(landOf(scene), scene, preparation);
    },
    draw(canvas, scene) {
      const palette = BASE_PALETTES[scene.theme];
      canvas.drawPaint(scene.graphics.fill(palette.sea));
      drawTiles(canvas, landOf(scene), scene);
      drawGraticule(canvas, scene, palette.graticule);
      drawNames(canvas, scene, places, palette);
    },
  };
}
