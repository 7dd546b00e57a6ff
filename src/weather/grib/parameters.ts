import type { GribField } from "@/weather/grib/field";

/**
 * Our names for parameters. Keys are GRIB 2's discipline, category and number, or `wmo.` and a
 * number of GRIB 1's international table. A centre's own codes and habits start with its name,
 * followed in GRIB 1 by the table and number, and come before the international meaning.
 */
const PARAMETERS = {
  windEast: ["0.2.2", "wmo.33", "ecmwf.128.165"],
  windNorth: ["0.2.3", "wmo.34", "ecmwf.128.166"],
  windSpeed: ["0.2.1", "wmo.32", "ecmwf.128.207"],
  windDirection: ["0.2.0", "wmo.31"],
  gust: [
    ...["0.2.22", "ncep.180", "dwd.201.187", "hirlam.1.228", "hirlam.253.228"],
    ...["ecmwf.128.49", "ecmwf.128.123", "ecmwf.228.28", "ecmwf.228.29"],
  ],
  gustEast: ["0.2.23", "hirlam.253.162", "knmi.1.162"],
  gustNorth: ["0.2.24", "hirlam.253.163", "knmi.1.163"],
  seaLevelPressure: ["0.3.1", "wmo.2", "ecmwf.128.151"],
  // Other ways of reducing to sea level. HRRR gives nothing else.
  etaPressure: ["ncep.0.3.192", "ncep.130"],
  mapsPressure: ["ncep.0.3.198", "ncep.129"],
  pressure: ["0.3.0", "wmo.1"],
  waveHeight: ["10.0.3", "wmo.100", "ecmwf.140.229"],
  meanWaveDirection: ["10.0.14", "ecmwf.140.230", "dwd.202.4"],
  primaryWaveDirection: ["10.0.10", "wmo.107"],
  meanWavePeriod: ["10.0.15", "ecmwf.140.232"],
  primaryWavePeriod: ["10.0.11", "wmo.108"],
  peakWavePeriod: ["10.0.34", "ecmwf.140.231", "dwd.202.9"],
  swellHeight: ["10.0.8", "wmo.105", "ecmwf.140.237"],
  swellDirection: ["10.0.7", "10.0.74", "wmo.104", "ecmwf.140.238"],
  swellPeriod: ["10.0.9", "wmo.106", "ecmwf.140.239"],
  firstSwellHeight: ["10.0.47", "ecmwf.140.121"],
  firstSwellDirection: ["10.0.53", "ecmwf.140.122"],
  firstSwellPeriod: ["10.0.50", "ecmwf.140.123"],
  currentEast: ["10.1.2", "10.3.14", "10.4.23", "wmo.49", "ecmwf.151.131"],
  currentNorth: ["10.1.3", "10.3.15", "10.4.24", "wmo.50", "ecmwf.151.132"],
  currentSpeed: ["10.1.1", "wmo.48"],
  currentSet: ["10.1.0", "wmo.47"],
  rainRate: ["0.1.7", "0.1.52", "wmo.59"],
  rainMm: ["0.1.8", "wmo.61", "ecmwf.228.228"],
  rainMetres: ["ecmwf.128.228", "ecmwf.0.1.193"],
  // Without snow and hail. Some files of AROME and Harmonie give nothing else.
  liquidRainRate: ["0.1.65"],
  liquidRainMm: ["hirlam.253.181", "knmi.1.181"],
  cloudPercent: ["0.6.1", "wmo.71", "ecmwf.228.164"],
  cloudFraction: [
    ...["ecmwf.128.164", "ecmwf.0.6.192"],
    ...["knmi.253.71", "knmi.1.71", "metEireann.253.71", "metEireann.1.71"],
  ],
  temperature: ["0.0.0", "wmo.11"],
  temperatureAt2m: ["ecmwf.128.167"],
  seaTemperature: ["10.3.0", "wmo.80", "ecmwf.128.34", "ecmwf.151.159"],
  // The US Navy's ocean models use the code for kelvin, so only the values tell.
  seaTemperatureInCelsius: [],
  cape: [
    ...["0.7.6", "ncep.157", "ecmwf.128.59", "meteoFrance.1.160"],
    ...["dwd.201.143", "dwd.201.145", "dwd.201.241", "hirlam.253.160"],
  ],
};

export type Parameter = keyof typeof PARAMETERS;

const BY_KEY = new Map(
  Object.entries(PARAMETERS).flatMap(([name, keys]) => keys.map((key) => [key, name as Parameter])),
);

/** Whose local codes each centre uses, its own first. */
const CENTRES: Record<number, string[] | undefined> = {
  7: ["ncep"],
  8: ["ncep"],
  9: ["ncep"],
  59: ["ncep"],
  78: ["dwd"],
  82: ["hirlam"],
  84: ["meteoFrance"],
  85: ["meteoFrance"],
  86: ["hirlam"],
  88: ["hirlam"],
  94: ["hirlam"],
  98: ["ecmwf"],
  99: ["knmi", "hirlam"],
  215: ["dwd"],
  233: ["metEireann", "hirlam"],
};

/**
 * ECMWF and DWD keep their own numbers in tables from 128 up. So a high number in the international
 * table, under their name or under none, is NCEP's, put there by a download service.
 */
const USES_NCEP_NUMBERS = new Set([7, 8, 9, 59, 78, 98, 255]);

const HARMONIE_TABLE = 253;
const JMA_TABLE = 200;
/** The GRIB 2 discipline under which ECMWF repeats its GRIB 1 tables. */
const ECMWF_TABLES = 192;

export function parameterOf(field: GribField): Parameter | undefined {
  const parameter = parameterByCode(field);
  if (parameter !== "seaTemperature") return parameter;
  // The reference is the least value. Exactly 0 may be land in a field of kelvins.
  const least = field.packing.reference * 10 ** -field.packing.decimalScale;
  return least > -5 && least < 45 && least !== 0 ? "seaTemperatureInCelsius" : parameter;
}

function parameterByCode(field: GribField): Parameter | undefined {
  const { code, interval } = field.product;
  const centre = field.subCentre === 98 ? 98 : field.centre;
  const owners = CENTRES[centre] ?? [];
  const isRepeated = centre === 98 && field.edition === 2 && code[0] === ECMWF_TABLES;
  const key = code.slice(isRepeated ? 1 : 0).join(".");
  const local = owners.map((owner) => BY_KEY.get(`${owner}.${key}`)).find(Boolean);
  // Harmonie gives the rate of the moment under the same number as the total.
  if (local === "liquidRainMm" && !interval) return undefined;
  // Averaged, ECMWF's number for metres of rain is metres a second.
  if (local === "rainMetres" && interval?.statistic === "average") return undefined;
  if (local || field.edition === 2) return local ?? BY_KEY.get(key);
  const [table, number] = code;
  const keepsWmoNumbers =
    table < 128 ||
    (table === HARMONIE_TABLE && owners.includes("hirlam")) ||
    (table === JMA_TABLE && centre === 34);
  if (!keepsWmoNumbers) return undefined;
  // Harmonie's centres differ on whether cloud is a percentage, so only a known habit is read.
  if (table === HARMONIE_TABLE && number === 71) return undefined;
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
  | "liftedParcel"
  | "unstated";

const HEIGHTS: Record<number, Level | undefined> = {
  0: "surface",
  1.5: "twoMetres",
  2: "twoMetres",
  10: "tenMetres",
};

/** Coastal models give their current a few metres down, where a keel is. */
const DEEPEST_M = 5;

/** Our name for a field's level, if it is one that matters at sea. */
export function levelOf({ edition, centre, product }: GribField): Level | undefined {
  const { levelType, level } = product;
  const is = (inEdition1: number, inEdition2: number) =>
    levelType === (edition === 1 ? inEdition1 : inEdition2);
  if (is(105, 103)) return HEIGHTS[level];
  if (levelType === 1) return "surface";
  if (is(102, 101) || (is(103, 102) && level === 0)) return "seaLevel";
  if (is(103, 102) && level === 10) return "tenMetres";
  const isDepth = levelType === 160 || (edition === 2 && levelType === 161);
  if (isDepth && level <= DEEPEST_M) return "topOfSea";
  if (levelType === 0 || levelType === 255) return "unstated";
  // NCEP numbers its swell trains from the highest.
  if (levelType === 241 && level === 1) return "firstTrain";
  const isDwdParcel = CENTRES[centre]?.[0] === "dwd" && (levelType === 192 || levelType === 193);
  const isParcel = levelType === 17 || levelType === 18 || isDwdParcel;
  if (edition === 2 && isParcel) return "liftedParcel";
  return levelType === 10 || levelType === 200 ? "wholeSky" : undefined;
}
