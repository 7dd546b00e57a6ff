import tables from "@/charts/epsg.json";
import type { Bbox } from "@/geo/bbox";

/** A Helmert transformation to WGS 84, and where it holds. */
export interface DatumShift {
  area: Bbox;
  accuracyM: number;
  toWgs84: number[];
}

export interface Datum {
  name: string;
  /** As PROJ parameters. */
  ellipsoid: string;
  /** The most accurate first. A datum within a few metres of WGS 84 has none. */
  shifts: DatumShift[];
}

const DATUMS: Record<number, string | undefined> = tables.datums;
const WGS84 = 4326;
const WEB_MERCATOR_CODES = [3857, 3785, 900913];
const WEB_MERCATOR = "+proj=merc +a=6378137 +b=6378137 +nadgrids=@null";

/** What chart makers write, where it is no name of EPSG's or Esri's. */
// prettier-ignore
const NICKNAMES: Record<string, number | undefined> = {
  NAS: 4267, EUR: 4230, EUROPEAN: 4230, OGB: 4277, OSGB: 4277, ORDSRVYGRTBRITN: 4277, TOY: 4301,
  GEODETIC49: 4272, POTSDAM: 4314,
};

/** By the code of its geographic system. */
export function epsgDatum(code: number): Datum | undefined {
  const [names, ellipsoid, ...rows] = DATUMS[code]?.split("|") ?? [];
  if (!names) return undefined;
  const shifts = rows.map((row): DatumShift => {
    const [west, south, east, north, accuracyM, ...toWgs84] = row.split(",").map(Number);
    return { area: [south, west, north, east], accuracyM, toWgs84 };
  });
  return { name: names.split(";")[0], ellipsoid, shifts };
}

/** Makes one word of "North American Datum of 1927" and "D_North_American_1927". */
const keyOf = (name: string) =>
  name
    .toUpperCase()
    .replace(/^D_/, "")
    .replace(/DATUM([ _]OF)?|ENSEMBLE|[^A-Z\d]/g, "")
    .replace(/19(\d\d)/, "$1");

let codesByName: Map<string, number> | undefined;

export function datumNamed(name: string): Datum | undefined {
  // Reversed, so that the lowest code has a name that several share.
  codesByName ??= new Map(
    Object.entries(tables.datums)
      .flatMap(([code, row]) =>
        row
          .split("|", 1)[0]
          .split(";")
          .map((each) => [keyOf(each), +code] as const),
      )
      .reverse(),
  );
  // "NAD27 (CONUS)" is NAD27.
  const keys = [keyOf(name), keyOf(name.replace(/\s*\(.*/, ""))];
  const code = keys.map((key) => NICKNAMES[key] ?? codesByName?.get(key)).find(Boolean);
  return code ? epsgDatum(code) : undefined;
}

/** A system's projection as PROJ parameters, and the datum that it is on. */
export function epsgSystem(code: number): { projection: string; datum: Datum } | undefined {
  const isWeb = WEB_MERCATOR_CODES.includes(code);
  const own = epsgDatum(isWeb ? WGS84 : code);
  if (own && isWeb) return { projection: WEB_MERCATOR, datum: { ...own, ellipsoid: "" } };
  if (own) return { projection: "+proj=longlat", datum: own };
  const key = ` ${code}:`;
  const row = tables.grids.find((each) => each.includes(key));
  const datum = row && epsgDatum(parseInt(row.split(key)[1], 10));
  return datum
    ? { projection: `+proj=${row.split("|")[1].replaceAll(" ", " +")}`, datum }
    : undefined;
}
