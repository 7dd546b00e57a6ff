import type { SkCanvas, SkImage } from "@shopify/react-native-skia";

import { boundedCache } from "@/bytes/cache";
import { clamp } from "@/geo/clamp";
import type { Job } from "@/jobs/job";
import { MAX_ZOOM, type Projection, TILE_POINTS } from "@/map/camera";
import type { Box } from "@/map/graphics";
import type { Preparation, Scene } from "@/map/layer";
import { returnSurface, takeSurface } from "@/map/surfaces";

/** One of the 2 ** zoom by 2 ** zoom squares of the world, counted from the north-west. */
export interface TileAddress {
  zoom: number;
  x: number;
  y: number;
}

export interface Tile extends TileAddress {
  /** Pixels along a side. The canvas is scaled so that a side is always `TILE_POINTS`. */
  pixels: number;
}

export interface TileContent {
  /** Must change with everything that changes the picture, the theme included. */
  key: string;
  /** A quick test that spares a surface where there is nothing to paint. */
  covers?(tile: TileAddress): boolean;
  /** Paints from 0 to `TILE_POINTS`, yielding between chunks. Gives false if it drew nothing. */
  paint(canvas: SkCanvas, tile: Tile): Job<boolean | void>;
}

const MAX_PIXEL_RATIO = 2;
/** Three layers of this many pixels fit the cache together, so a view never evicts itself. */
const VIEW_PIXELS = 9_000_000;
const BLANK_BYTES = 1024;
const STAND_IN_LEVELS = 6;
/** Showing a tile records its whole layer again, symbols and all, so tiles are shown in batches. */
const SHOW_EVERY_MS = 120;

interface Painted {
  /** Absent where the tile is blank. */
  image?: SkImage;
  pixels: number;
}

// A recorded picture holds its own reference to an image, so eviction cannot break a frame.
const cache = boundedCache<Painted>(
  "tiles",
  ({ image, pixels }) => (image ? pixels * pixels * 4 : BLANK_BYTES),
  ({ image }) => image?.dispose(),
);

export function tileZoomOf({ camera }: Projection): number {
  return clamp(Math.round(camera.zoom), 0, MAX_ZOOM);
}

/** The tiles in view, centre first. Their x is not wrapped: it tells which copy of the world. */
export function tilesInView(projection: Projection, zoom = tileZoomOf(projection)): TileAddress[] {
  const side = 2 ** zoom;
  const { left, top, right, bottom } = projection.worldRect;
  const turn = (projection.camera.upDeg * Math.PI) / 180;
  const reach =
    ((Math.abs(Math.cos(turn)) + Math.abs(Math.sin(turn))) * projection.worldPoints) / side / 2;
  const tiles: TileAddress[] = [];
  for (let y = Math.floor(top * side); y < bottom * side; y++) {
    for (let x = Math.floor(left * side); x < right * side; x++) {
      const centre = projection.worldToScreen((x + 0.5) / side, (y + 0.5) / side);
      if (projection.holds(centre, reach)) tiles.push({ zoom, x, y });
    }
  }
  const { camera } = projection;
  const distance = ({ x, y }: TileAddress) =>
    Math.hypot(x + 0.5 - camera.x * side, y + 0.5 - camera.y * side);
  return tiles.sort((a, b) => distance(a) - distance(b));
}

export function wrapTile({ zoom, x, y }: TileAddress): TileAddress {
  const side = 2 ** zoom;
  return { zoom, x: ((x % side) + side) % side, y };
}

/** Paints the tiles that the scene lacks, and shows them as they are done. */
export function* prepareTiles(
  content: TileContent,
  scene: Scene,
  preparation: Preparation,
): Job<void> {
  const pixels = tilePixelsOf(scene);
  const tiles = tilesInView(scene.projection).map(wrapTile);
  let shownMs = performance.now();
  // Marks what is in view as recent, before new tiles push anything out.
  for (const tile of tiles) cache.get(keyOf(content, tile));
  for (const tile of tiles) {
    if (preparation.superseded) return;
    const key = keyOf(content, tile);
    if ((cache.get(key)?.pixels ?? 0) >= pixels) continue;
    const covered = content.covers?.(tile) ?? true;
    const image = covered ? yield* paintTile(content, { ...tile, pixels }, scene) : undefined;
    cache.set(key, { image, pixels });
    if (covered && performance.now() - shownMs > SHOW_EVERY_MS) {
      shownMs = performance.now();
      preparation.show();
    }
    yield;
  }
}

/** Frees the tiles of every content whose key starts so. */
export function forgetTiles(keyStart: string): void {
  for (const key of [...cache.keys()]) {
    if (key.startsWith(keyStart, key.indexOf(" ") + 1)) cache.delete(key);
  }
}

/** Draws the tiles that are ready, and for the others a part of a parent, or their children, or else `undrawn`. */
export function drawTiles(
  canvas: SkCanvas,
  content: Pick<TileContent, "key">,
  scene: Scene,
  undrawn?: string,
): void {
  const { projection, graphics } = scene;
  const tiles = tilesInView(projection);
  if (tiles.length === 0) return;
  // Neighbours share exact corners under one matrix, and edges are not smoothed: hence no seams.
  const [origin] = tiles;
  const side = 2 ** origin.zoom;
  const corner = projection.worldToScreen(origin.x / side, origin.y / side);
  const blank =
    undrawn && graphics.paint(`undrawn ${undrawn}`, undrawn, (made) => made.setAntiAlias(false));
  canvas.save();
  canvas.translate(corner.x, corner.y);
  canvas.rotate(-projection.camera.upDeg, 0, 0);
  canvas.scale(projection.worldPoints / side, projection.worldPoints / side);
  for (const tile of tiles) {
    for (const { painted, from, to } of piecesOf(content, wrapTile(tile))) {
      const target = square(tile.x - origin.x + to.x, tile.y - origin.y + to.y, to.width);
      if (!painted && blank) canvas.drawRect(target, blank);
      if (!painted?.image) continue;
      const { pixels } = painted;
      const source = square(from.x * pixels, from.y * pixels, from.width * pixels);
      graphics.blit(canvas, painted.image, source, target);
    }
  }
  canvas.restore();
}

/** A part of a painted tile and where it goes, each as a fraction of a tile. */
interface Piece {
  /** Absent where nothing is painted yet. */
  painted?: Painted;
  from: Box;
  to: Box;
}

const WHOLE = square(0, 0, 1);

function piecesOf(content: Pick<TileContent, "key">, tile: TileAddress): Piece[] {
  const own = cache.get(keyOf(content, tile));
  if (own) return [{ painted: own, from: WHOLE, to: WHOLE }];
  // Quarter by quarter, so that translucent stand-ins never lie on each other.
  return [0, 1, 2, 3].map((quarter) => {
    const [dx, dy] = [quarter & 1, quarter >> 1];
    const to = square(dx / 2, dy / 2, 0.5);
    const [x, y] = [tile.x * 2 + dx, tile.y * 2 + dy];
    for (let up = 0; up <= Math.min(STAND_IN_LEVELS, tile.zoom) + 1; up++) {
      const painted = cache.get(
        keyOf(content, { zoom: tile.zoom + 1 - up, x: x >> up, y: y >> up }),
      );
      if (!painted) continue;
      const span = 2 ** up;
      const from = square((x % span) / span, (y % span) / span, 1 / span);
      return { painted, from, to };
    }
    return { from: WHOLE, to };
  });
}

function* paintTile(content: TileContent, tile: Tile, scene: Scene): Job<SkImage | undefined> {
  const surface = takeSurface(scene.graphics, tile.pixels);
  const canvas = surface.getCanvas();
  const saved = canvas.save();
  try {
    canvas.clear(scene.graphics.skia.Color("transparent"));
    canvas.scale(tile.pixels / TILE_POINTS, tile.pixels / TILE_POINTS);
    const drew = yield* content.paint(canvas, tile);
    return drew === false ? undefined : surface.makeImageSnapshot();
  } finally {
    canvas.restoreToCount(saved);
    returnSurface(scene.graphics, surface);
  }
}

function tilePixelsOf({ pixelRatio, projection: { size } }: Scene): number {
  // Tiles are shown at 0.71 of their size at the least, and stick out of the view.
  const points = 2 * (size.width + TILE_POINTS) * (size.height + TILE_POINTS);
  const ratio = Math.min(pixelRatio, MAX_PIXEL_RATIO, Math.sqrt(VIEW_PIXELS / points));
  return (Math.max(2, Math.floor(ratio * 4)) / 4) * TILE_POINTS;
}

function keyOf({ key }: Pick<TileContent, "key">, { zoom, x, y }: TileAddress): string {
  return `${zoom}/${x}/${y} ${key}`;
}

function square(x: number, y: number, side: number): Box {
  return { x, y, width: side, height: side };
}
