import type { DepthReading } from "@/charts/shapefile/depths";
import type { ShapeKind } from "@/charts/shapefile/shp";

/** In world units. It runs past 0 or 1 where a shape crosses 180°. */
export type Extent = [left: number, top: number, right: number, bottom: number];

/** Records that lie end to end in the .shp, and are read together. */
export type Block = [first: number, count: number, offset: number, length: number, extent: Extent];

/** Chart colours, which each theme has its own values for. */
export const LAYER_COLOURS = {
  CHMGD: "Magenta",
  CHRED: "Red",
  CHCOR: "Orange",
  CHYLW: "Yellow",
  CHGRN: "Green",
  RESBL: "Blue",
  LANDF: "Brown",
  CHBLK: "Black",
} as const;

/** What the sailor can change. */
export interface LayerLook {
  colour: keyof typeof LAYER_COLOURS;
  labelField: string | null;
  /** Null for a layer that holds no depths. */
  depths: DepthReading | null;
}

/** What the import learns of a shapefile, kept with its chart. */
export interface ShapeLayer {
  kind: ShapeKind;
  featureCount: number;
  vertexCount: number;
  fields: string[];
  blocks: Block[];
  look: LayerLook;
}

export const emptyExtent = (): Extent => [Infinity, Infinity, -Infinity, -Infinity];

export function widen(extent: Extent, x: number, y: number): void {
  if (x < extent[0]) extent[0] = x;
  if (y < extent[1]) extent[1] = y;
  if (x > extent[2]) extent[2] = x;
  if (y > extent[3]) extent[3] = y;
}

/** The whole turns of the world, added to x, that bring an extent into a view. */
export function turnsInto(extent: Extent, view: Extent): number[] {
  const turns: number[] = [];
  if (extent[1] > view[3] || extent[3] < view[1]) return turns;
  for (let turn = Math.ceil(view[0] - extent[2]); turn <= view[2] - extent[0]; turn++) {
    turns.push(turn);
  }
  return turns;
}
