import type { GribField } from "@/weather/grib/field";

/**
 * Our names for parameters. Keys are GRIB 2's discipline, category and number, or `wmo.` and a
 * number of GRIB 1's international table. A centre's own codes and habits start with its name,
 * followed in GRIB 1 by the table and number, and come before the international meaning.
 */
const PARAMETERS = {
  windEast: ["0.2.2", "wmo.33", "ecmwf.128.165", "knmi.253.33"],
  windNorth: ["0.2.3", "wmo.34", "ecmwf.128.166", "knmi.253.34"],
  windSpeed: ["0.2.1", "wmo.32", "ecmwf.128.207"],
  windDirection: ["0.2.0", "wmo.31"],
  gust: ["0.2.22", "ncep.180", "ecmwf.128.49", "ecmwf.228.28", "ecmwf.228.29", "dwd.201.187"],
  gustEast: ["0.2.23", "knmi.253.162", "knmi.1.162"],
  gustNorth: ["0.2.24", "knmi.253.163", "knmi.1.163"],
  seaLevelPressure: ["0.3.1", "wmo.2", "ecmwf.128.151", "knmi.253.2"],
  // Other ways of reducing to sea level. HRRR gives nothing else.
  etaPressure: ["ncep.0.3.192", "ncep.130"],
  mapsPressure: ["ncep.0.3.198", "ncep.129"],
  pressure: ["0.3.0", "wmo.1", "knmi.253.1"],
  waveHeight: ["10.0.3", "wmo.100", "ecmwf.140.229"],
  meanWaveDirection: ["10.0.14", "ecmwf.140.230"],
  primaryWaveDirection: ["10.0.10", "wmo.107"],
  meanWavePeriod: ["10.0.15", "ecmwf.140.232"],
  primaryWavePeriod: ["10.0.11", "wmo.108"],
  peakWavePeriod: ["10.0.34", "ecmwf.140.231"],
  swellHeight: ["10.0.8", "wmo.105", "ecmwf.140.237"],
  swellDirection: ["10.0.7", "wmo.104", "ecmwf.140.238"],
  swellPeriod: ["10.0.9", "wmo.106", "ecmwf.140.239"],
  currentEast: ["10.1.2", "wmo.49"],
  currentNorth: ["10.1.3", "wmo.50"],
  currentSpeed: ["10.1.1", "wmo.48"],
  currentSet: ["10.1.0", "wmo.47"],
  rainRate: ["0.1.7", "0.1.52", "wmo.59"],
  rainMm: ["0.1.8", "wmo.61", "ecmwf.228.228", "knmi.253.61"],
  rainMetres: ["ecmwf.128.228", "ecmwf.0.1.193"],
  cloudPercent: ["0.6.1", "wmo.71", "ecmwf.228.164"],
  cloudFraction: ["ecmwf.128.164", "ecmwf.0.6.192", "knmi.253.71", "knmi.1.71"],
  temperature: ["0.0.0", "wmo.11", "knmi.253.11"],
  temperatureAt2m: ["ecmwf.128.167"],
  seaTemperature: ["10.3.0", "wmo.80", "ecmwf.128.34"],
  cape: ["0.7.6", "ncep.157", "ecmwf.128.59"],
};

export type Parameter = keyof typeof PARAMETERS;

const BY_KEY = new Map(
  Object.entries(PARAMETERS).flatMap(([name, keys]) => keys.map((key) => [key, name as Parameter])),
);

const CENTRES: Record<number, string | undefined> = {
  7: "ncep",
  78: "dwd",
  98: "ecmwf",
  99: "knmi",
};

/**
 * ECMWF and DWD keep their own numbers in tables from 128 up. So a high number in the international
 * table, under their name, is NCEP's, put there by a download service.
 */
const USES_NCEP_NUMBERS = new Set(["ncep", "ecmwf", "dwd"]);

export function parameterOf(field: GribField): Parameter | undefined {
  const { code } = field.product;
  const key = code.join(".");
  const centre = CENTRES[field.subCentre === 98 ? 98 : field.centre] ?? "";
  const local = BY_KEY.get(`${centre}.${key}`);
  if (local || field.edition === 2) return local ?? BY_KEY.get(key);
  const [table, number] = code;
  if (table >= 128) return undefined;
  if (number < 128) return BY_KEY.get(`wmo.${number}`);
  return USES_NCEP_NUMBERS.has(centre) ? BY_KEY.get(`ncep.${number}`) : undefined;
}

export type Level =
  | "tenMetres"
  | "twoMetres"
  | "surface"
  | "seaLevel"
  | "topOfSea"
  | "firstTrain"
  | "wholeSky"
  | "liftedParcel";

const HEIGHTS: Record<number, Level | undefined> = {
  0: "surface",
  1.5: "twoMetres",
  2: "twoMetres",
  10: "tenMetres",
};

/** Our name for a field's level, if it is one that matters at sea. */
export function levelOf({ edition, centre, product }: GribField): Level | undefined {
  const { levelType, level } = product;
  const is = (inEdition1: number, inEdition2: number) =>
    levelType === (edition === 1 ? inEdition1 : inEdition2);
  if (is(105, 103)) return HEIGHTS[level];
  if (levelType === 1) return "surface";
  if (is(102, 101) || (is(103, 102) && level === 0)) return "seaLevel";
  if (levelType === 160 && level <= 2) return "topOfSea";
  // NCEP numbers its swell trains from the highest.
  if (levelType === 241 && level === 1) return "firstTrain";
  const isParcel = levelType === 17 || (CENTRES[centre] === "dwd" && levelType === 192);
  if (edition === 2 && isParcel) return "liftedParcel";
  return levelType === 10 || levelType === 200 ? "wholeSky" : undefined;
}
