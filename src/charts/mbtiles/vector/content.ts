import { decodeTile, type Properties, type TileFeature } from "@/charts/mbtiles/vector/decode";
import { CellBuilder } from "@/charts/mbtiles/vector/geometry";
import { liesOnLand } from "@/charts/mbtiles/vector/looks";
import { attributeCode, attributeType, classCode } from "@/charts/s57/catalogue";
import type { Attributes, Cell } from "@/charts/s57/cell";
import type { Job } from "@/jobs/job";
import type { TileAddress } from "@/map/tiles";

/** Where converters put a sounding's depth, in metres, since tiles have no third coordinate. */
const DEPTH_FIELDS = ["DEPTH", "VALSOU", "SOUNDG", "METERS", "depth"];
/** Layers of general maps that happen to spell an S-57 class. */
const NOT_CLASSES = /^(rivers|canals|bridge|tunnel|runway|square|berths|cranes|rapids)$/;

export interface VectorContent {
  tile: TileAddress;
  /** What the S-52 rules draw. */
  nautical: Cell;
  /** Everything else. A feature's class is its layer's name. */
  general: Cell;
  /** As stored, for each feature of `general`. */
  properties: Properties[];
  /** Whether whatever is not water is land. */
  isOnLand: boolean;
}

export function* readContent(stored: Uint8Array, tile: TileAddress): Job<VectorContent> {
  const [nautical, general] = [new CellBuilder(tile), new CellBuilder(tile)];
  const properties: Properties[] = [];
  const layers = new Set<string>();
  let count = 0;
  for (const source of yield* decodeTile(stored, tile)) {
    if (++count % 64 === 0) yield;
    const acronym = acronymOf(source.layer);
    if (acronym && addNautical(nautical, acronym, source)) continue;
    layers.add(source.layer);
    const added = general.add(source, { class: acronym ?? source.layer, attributes: {} });
    added.forEach(() => properties.push(source.properties));
  }
  const cell = nautical.finish();
  const isOnLand = cell.features.length === 0 && liesOnLand([...layers]);
  return { tile, nautical: cell, general: general.finish(), properties, isOnLand };
}

function acronymOf(layer: string): string | undefined {
  if (NOT_CLASSES.test(layer)) return undefined;
  return [layer.toUpperCase(), layer].find((name) => classCode(name) !== undefined);
}

/** Gives false for a depth that is not stated, which the S-52 rules would show as drying. */
function addNautical(cell: CellBuilder, acronym: string, source: TileFeature): boolean {
  const attributes = attributesOf(source.properties);
  const depthM = (acronym === "SOUNDG" ? DEPTH_FIELDS : ["DRVAL1"])
    .map((field) => parseFloat(attributes[field]))
    .find(Number.isFinite);
  if (depthM === undefined && /^(SOUNDG|DEPARE|DRGARE)$/.test(acronym)) return false;
  cell.add(source, { class: acronym, attributes }, acronym === "SOUNDG" ? depthM : undefined);
  return true;
}

function attributesOf(properties: Properties): Attributes {
  const attributes: Record<string, string> = {};
  for (const key of Object.keys(properties)) {
    const capitals = key.toUpperCase();
    const acronym = attributeCode(capitals) === undefined ? key : capitals;
    const text = valueText(properties[key]);
    // GDAL writes a list as "(2:1,3)" or as JSON.
    attributes[acronym] =
      attributeType(acronym) === "L" ? text.replace(/^\(\d+:|[[\]")\s]/g, "") : text;
  }
  return attributes;
}

/** A 32-bit 2.3 comes as 2.2999999523, which would be cut down to 2.2. */
export function valueText(value: Properties[string]): string {
  const isSingle = typeof value === "number" && value % 1 !== 0 && Math.fround(value) === value;
  return String(isSingle ? Number(value.toPrecision(7)) : value);
}

export function nameOf(properties: Properties): string {
  const { name, NAME, Name, OBJNAM, title } = properties;
  return String(name ?? NAME ?? Name ?? OBJNAM ?? title ?? "").trim();
}
