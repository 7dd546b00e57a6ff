import { boundedCache, SHARE_BYTES } from "@/bytes/cache";
import type { OpenChart } from "@/charts/chart";
import { UNDERZOOM_LEVELS } from "@/charts/mbtiles/underzoom";
import { readContent, type VectorContent } from "@/charts/mbtiles/vector/content";
import { listMarks } from "@/charts/mbtiles/vector/marks";
import { paintContent } from "@/charts/mbtiles/vector/paint";
import { pickContents } from "@/charts/mbtiles/vector/pick";
import type { Spot } from "@/charts/s52/marksAnchors";
import { type DrawList, marksOf } from "@/charts/s52/marksDraw";
import { Reach } from "@/charts/s57/pickReach";
import { clamp } from "@/geo/clamp";
import { worldX, worldY } from "@/geo/mercator";
import type { Job } from "@/jobs/job";
import { type TileAddress, tilesInView, tileZoomOf, wrapTile } from "@/map/tiles";

/** The vector tiles of one file. Rows count from the north. */
export interface VectorTiles {
  /** The zooms that have tiles. */
  zooms: readonly number[];
  /** The stored bytes, gzipped or not, or null where there is no tile. */
  read(tile: TileAddress): Job<Uint8Array | null>;
}

const ENTRY_BYTES = 1024;

/** Shared by all files, so that opening more of them takes no more memory. */
const decoded = boundedCache<{ content: VectorContent | null }>("vectorTiles", ({ content }) =>
  Math.min(
    SHARE_BYTES.vectorTiles,
    ENTRY_BYTES + (content ? content.nautical.bytes + content.general.bytes : 0),
  ),
);
let fileCount = 0;

const keyOf = ({ zoom, x, y }: TileAddress) => `${zoom}/${x}/${y}`;

function tileAt({ x, y }: Spot, zoom: number): TileAddress {
  return wrapTile({ zoom, x: Math.floor(x * 2 ** zoom), y: Math.floor(y * 2 ** zoom) });
}

/** The tile at a coarser zoom that holds this one, or those at a finer zoom that fill it. */
function tilesOver(tile: TileAddress, zoom: number): TileAddress[] {
  const size = 2 ** (zoom - tile.zoom);
  const across = Math.ceil(size);
  return Array.from({ length: across * across }, (_, i) => ({
    zoom,
    x: Math.floor(tile.x * size) + (i % across),
    y: Math.floor(tile.y * size) + Math.floor(i / across),
  }));
}

/** Paints with overzoom, marks and picks, and caches what it decodes. */
export function vectorChart(tiles: VectorTiles): OpenChart {
  const file = fileCount++;
  const finestFirst = [...tiles.zooms].sort((a, b) => b - a);
  const firstZoom = Math.min(...tiles.zooms);

  function* load(tile: TileAddress): Job<VectorContent | null> {
    const key = `${file} ${keyOf(tile)}`;
    let entry = decoded.get(key);
    if (!entry) {
      const stored = yield* tiles.read(tile);
      decoded.set(key, (entry = { content: stored && (yield* readContent(stored, tile)) }));
    }
    return entry.content;
  }

  /** The finest stored tile that holds this one, or else those of the first zoom within it. */
  function* contentsOver(tile: TileAddress): Job<VectorContent[]> {
    const isUnderzoomed = tile.zoom < firstZoom && firstZoom - tile.zoom <= UNDERZOOM_LEVELS.vector;
    const found: VectorContent[] = [];
    for (const zoom of isUnderzoomed ? [firstZoom] : finestFirst.filter((z) => z <= tile.zoom)) {
      for (const stored of tilesOver(tile, zoom)) {
        const content = yield* load(stored);
        if (content) found.push(content);
      }
      if (found.length > 0) break;
    }
    return found;
  }

  /** Each stored tile, with the keys of the tiles that it stands for. */
  function* gather(wanted: TileAddress[]) {
    const sources = new Map<string, { content: VectorContent; serves: Set<string> }>();
    for (const tile of wanted) {
      for (const content of yield* contentsOver(tile)) {
        const source = sources.get(keyOf(content.tile)) ?? { content, serves: new Set<string>() };
        sources.set(keyOf(content.tile), source);
        source.serves.add(keyOf(tile));
      }
    }
    return [...sources.values()];
  }

  return {
    bytes: ENTRY_BYTES,

    *paint(canvas, tile, view, graphics) {
      for (const content of yield* contentsOver(tile)) {
        yield* paintContent(canvas, content, tile, view, graphics);
      }
    },

    *marks(scene, view) {
      const zoom = tileZoomOf(scene.projection);
      const lists: DrawList[] = [];
      for (const { content, serves } of yield* gather(
        tilesInView(scene.projection).map(wrapTile),
      )) {
        // A coarse tile that fills a gap must not repeat the marks of its finer neighbours.
        const isOwn = (spot: Spot) => serves.has(keyOf(tileAt(spot, zoom)));
        const list = yield* listMarks(content, scene, view);
        const marks = list.marks.filter(({ spots }) => spots.some(isOwn));
        lists.push({ ...list, marks, soundings: list.soundings.filter(isOwn) });
      }
      return marksOf({
        marks: lists
          .flatMap(({ marks }) => marks)
          .sort((a, b) => a.mark.priority - b.mark.priority),
        soundings: lists.flatMap(({ soundings }) => soundings).sort((a, b) => a.depthM - b.depthM),
        safetyDepthM: view.style.safetyDepthM,
      });
    },

    *pick(query) {
      const [west, south, east, north] = new Reach(query.at).box(query.radiusM);
      const corners = [west, east].flatMap((lon) =>
        [south, north].map((lat) => ({ x: worldX(lon), y: worldY(lat) })),
      );
      // The finest zoom at which the corners' tiles hold the finger's whole reach.
      const fitting = Math.floor(Math.log2(360 / (east - west)));
      const zoom = clamp(fitting, 0, finestFirst[0] ?? 0);
      const sources = yield* gather(corners.map((corner) => tileAt(corner, zoom)));
      return yield* pickContents(
        sources.map(({ content }) => content),
        query,
      );
    },
  };
}
