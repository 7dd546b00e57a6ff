import geojsonvt from "geojson-vt";

import {
  type BaseTile,
  FULL_DETAIL,
  type Level,
  LEVELS,
  type Place,
  slotOf,
  TILE_COUNT,
} from "@/charts/base/format";
import { worldX, worldY } from "@/geo/mercator";

import type { Ring } from "./sources";

const EXTENT = FULL_DETAIL.extent;
/** Units to a point in the closest view of a coarse level, which is two zooms past its own. */
const POINT = EXTENT / 1024;
const TOLERANCE = 0.45 * POINT;
const BUFFER = 8 * POINT;
const SPECK_SPACING = 3 * POINT;

/** Every tile of every level, in the order of the file. Places come in world units. */
export function cutTiles(land: Ring[][], places: Place[]): BaseTile[] {
  const tiles = Array.from({ length: TILE_COUNT }, (): BaseTile => ({ polygons: [], places: [] }));
  const features = land.map((coordinates) => ({
    type: "Feature" as const,
    properties: null,
    geometry: { type: "Polygon" as const, coordinates },
  }));
  const index = geojsonvt(
    { type: "FeatureCollection", features },
    {
      extent: EXTENT,
      buffer: BUFFER,
      tolerance: TOLERANCE,
      maxZoom: FULL_DETAIL.zoom,
      indexMaxZoom: FULL_DETAIL.zoom,
      indexMaxPoints: 0,
    },
  );
  const areas = land.map(([outline]) => worldArea(outline));

  for (const level of LEVELS) {
    const side = 2 ** level.zoom;
    for (let y = 0; y < side; y++) {
      for (let x = 0; x < side; x++) {
        // Past 180° the cutter repeats the other side of the world, which has its own tiles.
        const limits = [x === 0 ? 0 : -Infinity, x === side - 1 ? level.extent : Infinity];
        for (const { geometry } of index.getTile(level.zoom, x, y)?.features ?? []) {
          const rings = (geometry as unknown as Ring[]).map((ring) => flatten(ring, level, limits));
          if (rings[0]?.length)
            tiles[slotOf(level, x, y)].polygons.push(rings.filter((ring) => ring.length));
        }
      }
    }
    const locate = (worldX: number, worldY: number) => {
      const [x, y] = [worldX, worldY].map((at) => Math.min(side - 1, Math.floor(at * side)));
      const inX = Math.round((worldX * side - x) * level.extent);
      const inY = Math.round((worldY * side - y) * level.extent);
      return { tile: tiles[slotOf(level, x, y)], x: inX, y: inY };
    };
    for (const place of places) {
      if (place.firstZoom > level.lastViewZoom) continue;
      const { tile, x, y } = locate(place.x, place.y);
      tile.places.push({ ...place, x, y });
    }
    if (level === FULL_DETAIL) continue;
    // Simplifying drops small islands, but a sailor must see them at every zoom.
    const taken = new Set<number>();
    const cells = (side * EXTENT) / SPECK_SPACING;
    land.forEach(([[[lon, lat]]], at) => {
      if (areas[at] > 2 * (TOLERANCE / EXTENT / side) ** 2) return;
      const cell = Math.floor(worldY(lat) * cells) * 2 ** 20 + Math.floor(worldX(lon) * cells);
      if (taken.has(cell)) return;
      taken.add(cell);
      const { tile, x, y } = locate(worldX(lon), worldY(lat));
      tile.polygons.push([[x, y]]);
    });
  }
  return tiles;
}

/** A ring in the level's units without repeated points, or nothing if it lies past the limits. */
function flatten(ring: Ring, level: Level, [least, most]: number[]): number[] {
  const flat: number[] = [];
  let inside = false;
  for (const point of ring.slice(0, Math.max(1, ring.length - 1))) {
    const x = Math.max(least, Math.min(most, Math.round((point[0] * level.extent) / EXTENT)));
    const y = Math.round((point[1] * level.extent) / EXTENT);
    inside ||= x > least && x < most;
    if (x !== flat[flat.length - 2] || y !== flat[flat.length - 1]) flat.push(x, y);
  }
  return inside ? flat : [];
}

function worldArea(ring: Ring): number {
  let twice = 0;
  for (let i = 1; i < ring.length; i++) {
    const [from, to] = [ring[i - 1], ring[i]];
    twice += (worldX(to[0]) - worldX(from[0])) * (worldY(to[1]) + worldY(from[1]));
  }
  return Math.abs(twice) / 2;
}
