import { proxy } from "valtio/vanilla";
import type { CompassMount } from "@/instruments/mount";
import { TILE_TYPES, TILES, type TileType } from "@/instruments/tiles";

export interface InstrumentLayout {
  /** Kept in the order of `pos`, which counts from 0. */
  tiles: { type: TileType; pos: number }[];
  heelCompensation: boolean;
  compassMount: CompassMount;
}

const numbered = (types: TileType[]) => types.map((type, pos) => ({ type, pos }));

export const instrumentLayout = proxy<InstrumentLayout>({
  tiles: numbered(TILE_TYPES.filter((type) => TILES[type].feature === "basicInstruments")),
  heelCompensation: false,
  compassMount: "flat",
});

const typesWithout = (left: TileType) =>
  instrumentLayout.tiles.map(({ type }) => type).filter((type) => type !== left);

/** Adds or moves a tile. It goes last unless told where. */
export function placeTile(type: TileType, pos = Infinity): void {
  const types = typesWithout(type);
  types.splice(Math.max(0, pos), 0, type);
  instrumentLayout.tiles = numbered(types);
}

export function removeTile(type: TileType): void {
  instrumentLayout.tiles = numbered(typesWithout(type));
}

export function changeLayout(change: Partial<Omit<InstrumentLayout, "tiles">>): void {
  Object.assign(instrumentLayout, change);
}

/** Keeps what is sound in a saved layout. */
export function repairLayout(saved: Partial<InstrumentLayout>): Partial<InstrumentLayout> {
  const options = {
    heelCompensation: saved.heelCompensation === true,
    compassMount: saved.compassMount === "vertical" ? "vertical" : "flat",
  } as const;
  if (!Array.isArray(saved.tiles)) return options;
  const known = saved.tiles.filter((tile) => TILE_TYPES.includes(tile?.type));
  const types = known.sort((a, b) => a.pos - b.pos).map(({ type }) => type);
  return { ...options, tiles: numbered([...new Set(types)]) };
}
