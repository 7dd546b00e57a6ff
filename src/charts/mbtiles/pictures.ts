import type { SkCanvas } from "@shopify/react-native-skia";

import { InputError } from "@/bytes/errors";
import type { ByteSource } from "@/bytes/source";
import type { OpenChart } from "@/charts/chart";
import { readTile, type TileLayout, tilesWithin } from "@/charts/mbtiles/tileFile";
import { UNDERZOOM_LEVELS } from "@/charts/mbtiles/underzoom";
import { dimmed } from "@/charts/raster/chart";
import { TILE_POINTS } from "@/map/camera";
import { dataOf, type Graphics } from "@/map/graphics";
import type { TileAddress } from "@/map/tiles";
import type { ThemeName } from "@/ui/themeName";

const MAX_SIDE = 4096;
const PAGE_CACHE_BYTES = 2 * 1024 * 1024;
const LINEAR = 1;
const [NO_MIPMAPS, LINEAR_MIPMAPS] = [0, 2];

/** A file of PNG, JPEG or WebP tiles. It keeps nothing, since the map caches what is painted. */
export function pictureChart(source: ByteSource, { zooms, rowOrder }: TileLayout): OpenChart {
  const deepestFirst = [...zooms].reverse();
  return {
    bytes: PAGE_CACHE_BYTES,

    *paint(canvas, tile, { style }, graphics) {
      for (const zoom of deepestFirst.filter((each) => each <= tile.zoom)) {
        const [x, y] = [tile.x, tile.y].map((at) => at >> (tile.zoom - zoom));
        const bytes = yield* readTile(source, rowOrder, { zoom, x, y });
        if (bytes) return draw(canvas, graphics, style.theme, bytes, { zoom, x, y }, tile);
      }
      for (const zoom of zooms.filter(
        (z) => z > tile.zoom && z <= tile.zoom + UNDERZOOM_LEVELS.pictures,
      )) {
        const children = yield* tilesWithin(source, rowOrder, tile, zoom);
        for (const child of children) {
          const bytes = yield* readTile(source, rowOrder, child);
          if (bytes) draw(canvas, graphics, style.theme, bytes, child, tile);
        }
        if (children.length > 0) return;
      }
    },

    *pick() {
      return [];
    },
  };
}

function draw(
  canvas: SkCanvas,
  graphics: Graphics,
  theme: ThemeName,
  bytes: Uint8Array,
  from: TileAddress,
  onto: TileAddress,
): void {
  const { skia } = graphics;
  const data = dataOf(skia, bytes);
  const image = skia.Image.MakeImageFromEncoded(data);
  try {
    if (!image || Math.max(image.width(), image.height()) > MAX_SIDE) {
      throw new InputError(`Tile ${from.zoom}/${from.x}/${from.y} is damaged.`);
    }
    const side = TILE_POINTS * 2 ** (onto.zoom - from.zoom);
    const [x, y] = [from.x * side - onto.x * TILE_POINTS, from.y * side - onto.y * TILE_POINTS];
    canvas.drawImageRectOptions(
      image,
      { x: 0, y: 0, width: image.width(), height: image.height() },
      { x, y, width: side, height: side },
      LINEAR,
      side < TILE_POINTS ? LINEAR_MIPMAPS : NO_MIPMAPS,
      dimmed(graphics, theme),
    );
  } finally {
    image?.dispose();
    data.dispose();
  }
}
