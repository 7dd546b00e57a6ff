import type { OpenChart } from "@/charts/chart";
import type { Job } from "@/jobs/job";
import type { TileAddress } from "@/map/tiles";

/** The vector tiles of one file. Rows count from the north. */
export interface VectorTiles {
  /** The zooms that have tiles. */
  zooms: readonly number[];
  /** The stored bytes, gzipped or not, or null where there is no tile. */
  read(tile: TileAddress): Job<Uint8Array | null>;
}

/** Paints with overzoom, marks and picks, and caches what it decodes. */
export declare function vectorChart(tiles: VectorTiles): OpenChart;
