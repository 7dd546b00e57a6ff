import { XMLParser } from "fast-xml-parser";
import { z } from "zod";

import { InputError } from "@/bytes/errors";
import {
  fillTemplate,
  type TileLocator,
  withParameters,
} from "@/server/harbours/sources/tilesAddress";
import { HALF_WORLD_M } from "@/server/harbours/sources/tilesGrid";
import type { TileService } from "@/server/harbours/sources/tilesList";

const PIXEL_M = 0.00028;
const PICTURE = /^image\/(png|jpe?g|jpgpng|webp)/;
const WEB_MERCATOR = /\b(3857|900913|102100)$/;

const many = <Item extends z.ZodType>(item: Item) =>
  z.preprocess((value) => (value ? [value].flat() : []), z.array(item));
const number = z.coerce.number();
const Identifier = z.string();

const matrix = z.object({
  Identifier,
  ScaleDenominator: number,
  TopLeftCorner: z.string(),
  TileWidth: number,
  TileHeight: number,
});
const limits = z.object({
  TileMatrix: z.string(),
  MinTileRow: number,
  MaxTileRow: number,
  MinTileCol: number,
  MaxTileCol: number,
});
const link = z.object({
  TileMatrixSet: z.string(),
  TileMatrixSetLimits: z.object({ TileMatrixLimits: many(limits) }).catch({ TileMatrixLimits: [] }),
});
const layer = z.object({
  Identifier,
  Style: many(z.object({ Identifier, isDefault: z.string().optional() })),
  Format: many(z.string()),
  Dimension: many(z.object({ Identifier, Default: z.string().default("default") })),
  TileMatrixSetLink: many(link),
  ResourceURL: many(
    z.object({ resourceType: z.string(), format: z.string(), template: z.string() }),
  ),
});
const matrixSet = z.object({ Identifier, SupportedCRS: z.string(), TileMatrix: many(matrix) });
const capabilities = z.object({
  Capabilities: z.object({
    Contents: z.object({ Layer: many(layer), TileMatrixSet: many(matrixSet) }),
  }),
});

function contentsOf(xml: string) {
  const parser = new XMLParser({
    removeNSPrefix: true,
    parseTagValue: false,
    attributeNamePrefix: "",
    ignoreAttributes: (name) => !/^(isDefault|resourceType|format|template)$/.test(name),
  });
  try {
    return capabilities.parse(parser.parse(xml)).Capabilities.Contents;
  } catch {
    throw new InputError("The chart source did not send its WMTS capabilities.");
  }
}

/** By geometry, as names prove nothing. Null for a grid whose tiles would land in wrong places. */
function zoomOf({
  ScaleDenominator,
  TopLeftCorner,
  TileWidth,
  TileHeight,
}: z.output<typeof matrix>) {
  const [left, top] = TopLeftCorner.split(/\s+/).map(Number);
  const zoom = Math.log2((2 * HALF_WORLD_M) / (ScaleDenominator * PIXEL_M * TileWidth));
  const isStandard =
    TileWidth === TileHeight &&
    Math.hypot(left + HALF_WORLD_M, top - HALF_WORLD_M) < 1 &&
    Math.abs(zoom - Math.round(zoom)) < 1e-6;
  return isStandard ? Math.round(zoom) : null;
}

/** A key in the capabilities' address is needed for the tiles too, on that origin only. */
function withKeysOf(address: string, tileAddress: string): string {
  const [from, to] = [new URL(address), new URL(tileAddress, address)];
  if (from.origin !== to.origin) return to.href;
  [to.username, to.password] = [from.username, from.password];
  for (const [name, value] of from.searchParams) {
    const isOgc = /^(service|request|version)$/i.test(name);
    if (!isOgc && !to.searchParams.has(name)) to.searchParams.set(name, value);
  }
  return to.href;
}

export function capabilitiesAddress(address: string): string {
  if (/\.xml$/i.test(new URL(address).pathname)) return address;
  return withParameters(address, { SERVICE: "WMTS", REQUEST: "GetCapabilities", VERSION: "1.0.0" });
}

export function wmtsLocator(
  address: string,
  wanted: Extract<TileService, { protocol: "wmts" }>,
  capabilitiesXml: string,
): TileLocator {
  const { Layer, TileMatrixSet } = contentsOf(capabilitiesXml);
  const found = Layer.find((each) => each.Identifier === wanted.layer);
  if (!found) throw new InputError(`The WMTS service has no layer "${wanted.layer}".`);

  const grids = found.TileMatrixSetLink.flatMap(({ TileMatrixSet: set, TileMatrixSetLimits }) =>
    TileMatrixSet.filter((each) => each.Identifier === set && WEB_MERCATOR.test(each.SupportedCRS))
      .flatMap((each) => each.TileMatrix)
      .map((each) => ({
        set,
        name: each.Identifier,
        zoom: zoomOf(each),
        limits: TileMatrixSetLimits.TileMatrixLimits.find((l) => l.TileMatrix === each.Identifier),
      })),
  ).filter(({ zoom }) => zoom !== null);
  if (grids.length === 0) {
    throw new InputError(`The WMTS layer "${wanted.layer}" is not on the Web Mercator tile grid.`);
  }
  const format = found.Format.find((each) => PICTURE.test(each));
  if (!format) throw new InputError(`The WMTS layer "${wanted.layer}" has no PNG, JPEG or WebP.`);
  const usual = found.Style.find(({ isDefault }) => isDefault === "true") ?? found.Style[0];
  const resource = found.ResourceURL.find(
    (each) => each.resourceType === "tile" && PICTURE.test(each.format),
  );

  return ({ zoom, x, y }) => {
    const grid = grids.find((each) => each.zoom === zoom);
    if (!grid) return null;
    const { limits: edge } = grid;
    if (edge && (x < edge.MinTileCol || x > edge.MaxTileCol)) return null;
    if (edge && (y < edge.MinTileRow || y > edge.MaxTileRow)) return null;
    const values = [
      ...found.Dimension.map((each) => [each.Identifier.toUpperCase(), each.Default]),
      ...Object.entries({
        LAYER: wanted.layer,
        STYLE: wanted.style ?? usual?.Identifier ?? "",
        TILEMATRIXSET: grid.set,
        TILEMATRIX: grid.name,
        TILEROW: String(y),
        TILECOL: String(x),
      }),
    ];
    const parameters = Object.fromEntries(values);
    if (resource) return withKeysOf(address, fillTemplate(resource.template, parameters));
    const request = { SERVICE: "WMTS", REQUEST: "GetTile", VERSION: "1.0.0", FORMAT: format };
    return withParameters(address, { ...request, ...parameters });
  };
}
