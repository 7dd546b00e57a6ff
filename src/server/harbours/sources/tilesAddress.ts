import { InputError } from "@/bytes/errors";
import { turnRow } from "@/charts/mbtiles/tileFile";
import type { TileAddress } from "@/map/tiles";
import { edgesInMetres } from "@/server/harbours/sources/tilesGrid";
import type { TileService } from "@/server/harbours/sources/tilesList";

/** Where a tile is fetched, or null where the service says that it has none. */
export type TileLocator = (tile: TileAddress) => string | null;

/** OGC parameter names ignore case, so ours replace any that the address has. */
export function withParameters(address: string, parameters: Record<string, string>): string {
  const url = new URL(address);
  for (const name of [...url.searchParams.keys()]) {
    if (Object.hasOwn(parameters, name.toUpperCase())) url.searchParams.delete(name);
  }
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, value);
  // Some services take a plus sign literally.
  url.search = url.search.replaceAll("+", "%20");
  return url.href;
}

/** Fills each `{name}`, in any case. `values` has its names in capitals. */
export function fillTemplate(template: string, values: Record<string, string | number>): string {
  return template.replace(/\{([\w-]+)\}/g, (whole, name: string) => {
    const key = name.toUpperCase();
    if (!Object.hasOwn(values, key)) {
      throw new InputError(`The tile address has ${whole}, for which there is no value.`);
    }
    return encodeURIComponent(values[key]).replaceAll("%3A", ":");
  });
}

export function xyzLocator(template: string): TileLocator {
  if (![/\{z\}/i, /\{x\}/i, /\{-?y\}/i].every((part) => part.test(template))) {
    throw new InputError("An XYZ address needs {z}, {x}, and {y} or {-y}.");
  }
  return ({ zoom, x, y }) =>
    fillTemplate(template, { Z: zoom, X: x, Y: y, "-Y": turnRow("tms", zoom, y) });
}

export function wmsLocator(
  address: string,
  { layers, styles, version, format }: Extract<TileService, { protocol: "wms" }>,
): TileLocator {
  return (tile) =>
    withParameters(address, {
      SERVICE: "WMS",
      REQUEST: "GetMap",
      VERSION: version,
      LAYERS: layers,
      STYLES: styles,
      [version === "1.3.0" ? "CRS" : "SRS"]: "EPSG:3857",
      BBOX: edgesInMetres(tile).join(),
      WIDTH: "256",
      HEIGHT: "256",
      FORMAT: format,
      TRANSPARENT: format === "image/png" ? "TRUE" : "FALSE",
    });
}
