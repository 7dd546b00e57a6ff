import { InputError } from "@/bytes/errors";
import { crsFromProj } from "@/charts/crs";
import { onDatum, type Placed, unshiftedWarning } from "@/charts/datum";
import { epsgDatum, epsgSystem } from "@/charts/epsg";
import type { GeoKeys } from "@/charts/geotiff/geoKeys";
import { placeByWkt } from "@/charts/wkt";

const GEOGRAPHIC_MODEL = 2;
const [WGS84, GREENWICH] = [4326, 8901];
const DEGREE_UNITS = [9102, 9122];
const UNIT_METRES: Record<number, number> = {
  9001: 1,
  9002: 0.3048,
  9003: 1200 / 3937,
  9036: 1000,
};
/** EPSG numbers a classic datum 2000 above its geographic system. */
const DATUM_TO_SYSTEM = -2000;
// prettier-ignore
const ELLIPSOIDS: Record<number, string> = {
  7001: "airy", 7004: "bessel", 7008: "clrk66", 7019: "GRS80", 7022: "intl", 7024: "krass", 7030: "WGS84",
};
// prettier-ignore
const METHODS: Record<number, string> = {
  1: "tmerc", 7: "merc", 8: "lcc", 9: "lcc", 10: "laea", 11: "aea", 12: "aeqd", 13: "eqdc", 14: "stere",
  15: "stere", 16: "sterea", 17: "eqc", 18: "cass", 19: "gnom", 22: "poly", 24: "sinu", 26: "nzmg",
};
const [LAMBERT_ONE_PARALLEL, POLAR_STEREOGRAPHIC] = [9, 15];

const UNKNOWN_DATUM = unshiftedWarning("Its datum is unknown");

const unknown = (what: string) =>
  new InputError(`Its ${what} is not one that Fairlead knows. Convert it to WGS 84.`);

/** `middle` is a point of the picture in its own coordinates. */
export function systemOf(
  keys: GeoKeys,
  middle: { x: number; y: number },
): Placed & { name: string } {
  const isGeographic = keys.modelType === GEOGRAPHIC_MODEL;
  const code = isGeographic ? keys.geographic : keys.projected;
  const listed = code ? epsgSystem(code) : undefined;
  if (!listed && keys.wkt) {
    return { ...placeByWkt(keys.wkt, middle), name: /"([^"]*)/.exec(keys.wkt)?.[1] ?? "" };
  }
  const spelled = isGeographic ? "+proj=longlat" : projectionOf(keys);
  // A projection or a unit beside the code overrides the code's own.
  const projection =
    (keys.method && spelled) || (listed ? inUnit(listed.projection, keys) : spelled);
  if (!projection && code) throw unknown(`coordinate system, EPSG:${code},`);
  if (!projection) {
    throw new InputError(
      "This TIFF has coordinates but names no coordinate system, so it cannot be placed.",
    );
  }
  const isListed = listed && !keys.method;
  if (!isListed && keys.angularUnit && !DEGREE_UNITS.includes(keys.angularUnit)) {
    throw unknown("unit of angle");
  }
  const isOnGreenwich = !keys.primeMeridianLon && (keys.primeMeridian ?? GREENWICH) === GREENWICH;
  // Only a listed projection, taken whole, brings its own meridian.
  const hasOwnMeridian = listed?.projection.includes("+pm=");
  if (hasOwnMeridian ? !isListed : !isOnGreenwich) throw unknown("prime meridian");

  const datumCode = keys.geographic ?? (keys.datum && keys.datum + DATUM_TO_SYSTEM);
  const isBareWgs84 = ELLIPSOIDS[keys.ellipsoid ?? 0] === "WGS84";
  const datum = listed?.datum ?? epsgDatum(datumCode ?? (isBareWgs84 ? WGS84 : 0));
  // A named datum without its shift is known to be wrong, and is refused.
  const ellipsoid =
    datum?.ellipsoid ?? (datumCode && !keys.toWgs84 ? undefined : ellipsoidOf(keys));
  if (ellipsoid === undefined) throw unknown(datumCode ? `datum, EPSG:${datumCode},` : "datum");
  const text = `${projection} ${ellipsoid}${keys.toWgs84 ? ` +towgs84=${keys.toWgs84}` : ""}`;
  if (/NaN|Infinity/.test(text)) throw new InputError("Its coordinate system is damaged.");
  const [crs, name] = [crsFromProj(text), isListed ? `EPSG:${code}` : text];
  if (keys.toWgs84) return { crs, name, warning: null };
  return datum ? { ...onDatum(crs, datum, middle), name } : { crs, name, warning: UNKNOWN_DATUM };
}

function inUnit(projection: string, keys: GeoKeys): string {
  if (!keys.linearUnit || projection === "+proj=longlat") return projection;
  return `${projection.replace(/ \+(units|to_meter)=\S+/, "")} +to_meter=${unitOf(keys)}`;
}

function ellipsoidOf({ ellipsoid, semiMajor, semiMinor, inverseFlattening }: GeoKeys) {
  const named = ELLIPSOIDS[ellipsoid ?? 0];
  const flattening = inverseFlattening
    ? `+rf=${inverseFlattening}`
    : `+b=${semiMinor ?? semiMajor}`;
  return semiMajor ? `+a=${semiMajor} ${flattening}` : named && `+ellps=${named}`;
}

function unitOf({ linearUnit, linearUnitM }: GeoKeys): number {
  const metres = linearUnit ? UNIT_METRES[linearUnit] : (linearUnitM ?? 1);
  if (!metres) throw unknown("unit of length");
  return metres;
}

/** The projection as the keys spell it out, if they do. */
function projectionOf(keys: GeoKeys): string | undefined {
  const { method, projection, parallel1, parallel2 } = keys;
  const utm = /^16([01])(0[1-9]|[1-5]\d|60)$/.exec(String(projection));
  if (utm)
    return `+proj=utm +zone=${+utm[2]}${utm[1] === "1" ? " +south" : ""} +to_meter=${unitOf(keys)}`;
  if (!method || (keys.projected && !METHODS[method])) return undefined;
  const name = METHODS[method];
  if (!name) throw unknown(`projection, GeoTIFF method ${method},`);

  // Programs differ in which of these keys they use for one parameter.
  const lat = keys.originLat ?? keys.falseOriginLat ?? keys.centreLat ?? 0;
  const unit = unitOf(keys);
  const parameters: Record<string, number | undefined> = {
    lat_0: lat,
    lon_0: keys.poleLon ?? keys.originLon ?? keys.falseOriginLon ?? keys.centreLon ?? 0,
    k_0: keys.originScale ?? keys.centreScale ?? 1,
    x_0: unit * (keys.falseEasting ?? keys.falseOriginEasting ?? keys.centreEasting ?? 0),
    y_0: unit * (keys.falseNorthing ?? keys.falseOriginNorthing ?? keys.centreNorthing ?? 0),
    to_meter: unit,
  };
  if (name === "merc") {
    // A Mercator's latitude of origin can only mean where it is true to scale.
    Object.assign(parameters, { lat_0: 0, lat_ts: parallel1 ?? (lat || undefined) });
  } else if (name === "eqc") parameters.lat_ts = parallel1 ?? 0;
  else if (method === POLAR_STEREOGRAPHIC) {
    Object.assign(parameters, { lat_0: lat < 0 ? -90 : 90, lat_ts: lat });
  } else if (method === LAMBERT_ONE_PARALLEL) parameters.lat_1 = lat;
  else Object.assign(parameters, { lat_1: parallel1, lat_2: parallel2 });
  const stated = Object.entries(parameters).filter(([, value]) => value !== undefined);
  return [`+proj=${name}`, ...stated.map(([key, value]) => `+${key}=${value}`)].join(" ");
}
