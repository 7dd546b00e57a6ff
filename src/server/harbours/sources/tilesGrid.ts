import { bboxWidthDeg } from "@/geo/bbox";
import { worldX, worldY } from "@/geo/mercator";
import type { TileAddress } from "@/map/tiles";
import type { ListedHarbour } from "@/server/harbours/sources/tilesList";

type Area = Pick<ListedHarbour, "bounds" | "minZoom" | "maxZoom">;

/** From the middle of the Web Mercator plane to its edge. */
export const HALF_WORLD_M = Math.PI * 6_378_137;

/** Across 180°, columns run on past the last. */
function* levelsOf({ bounds, minZoom, maxZoom }: Area) {
  const [south, west, north] = bounds;
  for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
    const side = 2 ** zoom;
    const left = Math.floor(worldX(west) * side);
    const top = Math.max(0, Math.floor(worldY(north) * side));
    const right = Math.ceil(worldX(west + bboxWidthDeg(bounds)) * side);
    const bottom = Math.min(side, Math.ceil(worldY(south) * side));
    yield { zoom, left, top, columns: Math.min(side, right - left), rows: bottom - top };
  }
}

export function countTiles(area: Area): number {
  return [...levelsOf(area)].reduce((sum, { columns, rows }) => sum + columns * rows, 0);
}

/** With rows from the north, shallowest zoom first. */
export function* tilesOver(area: Area): Generator<TileAddress> {
  for (const { zoom, left, top, columns, rows } of levelsOf(area)) {
    for (let y = top; y < top + rows; y++) {
      for (let x = left; x < left + columns; x++) yield { zoom, x: x % 2 ** zoom, y };
    }
  }
}

/** West, south, east and north in EPSG:3857. */
export function edgesInMetres({ zoom, x, y }: TileAddress): number[] {
  const at = (tiles: number) => ((2 * tiles) / 2 ** zoom - 1) * HALF_WORLD_M;
  return [at(x), -at(y + 1), at(x + 1), -at(y)];
}
