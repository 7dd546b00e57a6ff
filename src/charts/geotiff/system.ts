import { InputError } from "@/bytes/errors";
import { type Crs, crsFromEpsg, crsFromProj, crsFromWkt } from "@/charts/crs";
import { epsgDatum, epsgDefinition } from "@/charts/epsg";
import type { GeoKeys } from "@/charts/geotiff/geoKeys";

const GEOGRAPHIC_MODEL = 2;
const [WGS84, GREENWICH, METRE] = [4326, 8901, 9001];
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
  15: "stere", 16: "sterea", 17: "eqc", 18: "cass", 19: "gnom", 22: "poly", 24: "sinu",
};
const [LAMBERT_ONE_PARALLEL, POLAR_STEREOGRAPHIC] = [9, 15];

export interface CoordinateSystem {
  crs: Crs;
  name: string;
  /** False when it is taken for WGS 84 for want of a shift. */
  isDatumKnown: boolean;
}

const unknown = (what: string) =>
  new InputError(`Its ${what} is not one that Fairlead knows. Convert it to WGS 84.`);

export function systemOf(keys: GeoKeys): CoordinateSystem {
  const isGeographic = keys.modelType === GEOGRAPHIC_MODEL;
  const code = isGeographic ? keys.geographic : keys.projected;
  const own = isGeographic ? "+proj=longlat" : projectionOf(keys);
  const datum = datumOf(keys);
  const definition = code && epsgDefinition(code);

  if (code && definition) {
    // A unit or a shift beside the code overrides the code's own.
    const unit = !isGeographic && keys.linearUnit && keys.linearUnit !== METRE;
    const stated = unit ? `${definition} +to_meter=${unitOf(keys)}` : definition;
    const shifted = keys.toWgs84
      ? stated.replace(/\+towgs84=\S+/, `+towgs84=${keys.toWgs84}`)
      : stated;
    return { crs: crsFromProj(shifted), name: `EPSG:${code}`, isDatumKnown: true };
  }
  if (keys.wkt) {
    const isDatumKnown =
      /TOWGS84|DATUM\["[^"]*(WGS.?(19)?84|1983|ETRS|GDA|NZGD.?2000|SIRGAS)/i.test(keys.wkt);
    return { crs: crsFromWkt(keys.wkt), name: /"([^"]*)/.exec(keys.wkt)?.[1] ?? "", isDatumKnown };
  }
  if (own && datum) {
    if (keys.angularUnit && !DEGREE_UNITS.includes(keys.angularUnit))
      throw unknown("unit of angle");
    if (keys.primeMeridianLon || (keys.primeMeridian ?? GREENWICH) !== GREENWICH) {
      throw unknown("prime meridian");
    }
    const text = `${own} ${datum.text}`;
    if (/NaN|Infinity/.test(text)) throw new InputError("Its coordinate system is damaged.");
    return { crs: crsFromProj(text), name: text, isDatumKnown: datum.isKnown };
  }
  if (code) return { crs: crsFromEpsg(code), name: `EPSG:${code}`, isDatumKnown: true };
  if (own) throw unknown("datum");
  throw new InputError(
    "This TIFF has coordinates but names no coordinate system, so it cannot be placed.",
  );
}

function datumOf(keys: GeoKeys): { text: string; isKnown: boolean } | undefined {
  const { semiMajor, semiMinor, inverseFlattening, toWgs84 } = keys;
  const named = ELLIPSOIDS[keys.ellipsoid ?? 0];
  const flattening = inverseFlattening
    ? `+rf=${inverseFlattening}`
    : `+b=${semiMinor ?? semiMajor}`;
  const shape = semiMajor ? `+a=${semiMajor} ${flattening}` : named && `+ellps=${named}`;
  if (shape && toWgs84) return { text: `${shape} +towgs84=${toWgs84}`, isKnown: true };
  const code = keys.geographic ?? (keys.datum && keys.datum + DATUM_TO_SYSTEM);
  const known = epsgDatum(code ?? (named === "WGS84" ? WGS84 : 0));
  if (known) return { text: known, isKnown: true };
  // A named datum without its shift is known to be wrong, and is refused.
  return shape && !code ? { text: shape, isKnown: false } : undefined;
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
